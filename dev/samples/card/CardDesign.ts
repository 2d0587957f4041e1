export type Sport = 'baseball' | 'basketball' | 'hockey' | 'soccer';
export type CardTheme = Sport | 'fantasy';

/** Corners and edges are named as seen from the front; the back shows them mirrored. */
export const CORNER_NAMES = ['TL', 'TR', 'BR', 'BL'] as const;
export type CornerName = (typeof CORNER_NAMES)[number];
export const EDGE_NAMES = ['top', 'right', 'bottom', 'left'] as const;
export type EdgeName = (typeof EDGE_NAMES)[number];

/** `severity` runs from 0 (barely visible) to 1 (heavy). Corner, edge and crease damage shows on both sides. */
export type RenderedDefect = {severity: number} & (
  | {kind: 'worn_corner' | 'rounded_corner'; corner: CornerName}
  | {kind: 'edge_whitening'; edge: EdgeName}
  | {kind: 'crease'}
  | {kind: 'scratch' | 'stain'; side: 'front' | 'back'}
);

export interface Palette {
  dark: string;
  primary: string;
  accent: string;
  light: string;
}

/** The left or top border's exact share of its axis, in percent. */
export interface TrueCentering {
  frontLeft: number;
  frontTop: number;
  backLeft: number;
  backTop: number;
}

/** Everything that determines both sides of one physical card. */
export interface CardDesign {
  /** Seeds the artwork's details and the defects' positions. */
  seed: number;
  theme: CardTheme;
  /** The front's layout; a fantasy card ignores it. */
  layout: 'modern' | 'classic';
  subjectName: string;
  /** A player's team, or a creature's type line. */
  teamName: string;
  year: number;
  cardNumber: number;
  palette: Palette;
  skinColor: string;
  /** A CSS colour, or 'silver-foil' or 'gold-foil'. */
  frontBorderColor: string;
  backBorderColor: string;
  /** Mean width of two opposite borders. */
  borderWidthMm: number;
  widthMm: number;
  heightMm: number;
  cornerRadiusMm: number;
  centering: TrueCentering;
  defects: readonly RenderedDefect[];
}
