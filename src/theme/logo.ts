import {FIXED_COLORS} from './colors';

/** The Mintgauge mark, a trading card that holds a gauge. Run `npm run generate:icons` after a change. */
export const LOGO = {
  size: 96,
  cornerRadius: 22,
  /** From the top left to the bottom right. */
  gradient: FIXED_COLORS.scanGradient,
  /** Unfilled SVG paths with round caps: the card, the dial, the needle and caption, and the hub. */
  strokes: [
    {
      path: 'M31 15 H65 A7 7 0 0 1 72 22 V74 A7 7 0 0 1 65 81 H31 A7 7 0 0 1 24 74 V22 A7 7 0 0 1 31 15 Z',
      color: FIXED_COLORS.onDark,
      width: 4.5,
    },
    {
      path: 'M35.9 52 A14 14 0 1 1 60.1 52',
      color: FIXED_COLORS.mint,
      width: 4.5,
    },
    {
      path: 'M48 46 L54.5 40.5 M38 67 H58',
      color: FIXED_COLORS.onDark,
      width: 4,
    },
    {path: 'M48 46 H48.01', color: FIXED_COLORS.onDark, width: 7.5},
  ],
} as const;
