import {describe, expect, test} from 'vitest';
import {DARK_COLORS, FIXED_COLORS, LIGHT_COLORS} from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['primary', 'success', 'warning', 'error'] as const;

function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function expectTextContrast(foreground: string, background: string) {
  const ratio =
    (computeLuminance(foreground) + 0.05) /
    (computeLuminance(background) + 0.05);
  expect(
    Math.max(ratio, 1 / ratio),
    `${foreground} on ${background}`,
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s palette', (_name, palette) => {
  test.each(['background', 'surface', 'surfaceVariant'] as const)(
    'neutral text meets WCAG AA on %s',
    background => {
      expectTextContrast(palette.onSurface, palette[background]);
      expectTextContrast(palette.onSurfaceVariant, palette[background]);
    },
  );

  test.each(TONES)('%s meets WCAG AA as text and as a fill', tone => {
    expectTextContrast(palette[tone], palette.background);
    expectTextContrast(palette[tone], palette.surface);
    expectTextContrast(palette[tone], palette[`${tone}Container`]);
    expectTextContrast(palette.onSurface, palette[`${tone}Container`]);
    expectTextContrast(palette.onPrimary, palette[tone]);
  });
});

test.each(FIXED_COLORS.headerGradient)(
  'header text meets WCAG AA on %s',
  background => {
    expectTextContrast(FIXED_COLORS.onDarkSecondary, background);
    expectTextContrast(FIXED_COLORS.mint, background);
  },
);
