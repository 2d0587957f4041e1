import type {TextStyle, ViewStyle} from 'react-native';

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24} as const;

export const RADII = {
  badge: 4,
  control: 8,
  row: 12,
  dialog: 16,
  pill: 20,
  scanButton: 28,
} as const;

export const MIN_TOUCH_TARGET = 44;
/** Limits the system's text size where text can neither wrap nor scroll. */
export const MAX_FONT_SCALE = 1.3;
const MAX_CONTENT_WIDTH = 640;
export const MAX_DIALOG_WIDTH = 400;
/** Width over height of a standard trading card. */
export const CARD_ASPECT_RATIO = 0.72;
export const ROW_SHADOW = '0 2px 4px rgba(0, 0, 0, 0.08)';

/** Centres a screen's content and limits its width on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const satisfies ViewStyle;

/** Each weight is its own family, because Android resolves a bundled font by file name. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

const {regular, semiBold, bold, extraBold} = FONT_FAMILIES;

export const TYPOGRAPHY = {
  caption: {fontFamily: regular, fontSize: 12, lineHeight: 17},
  label: {fontFamily: semiBold, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  secondary: {fontFamily: regular, fontSize: 14, lineHeight: 20},
  strong: {fontFamily: semiBold, fontSize: 14, lineHeight: 20},
  body: {fontFamily: regular, fontSize: 16, lineHeight: 23},
  bodyStrong: {fontFamily: semiBold, fontSize: 16, lineHeight: 22},
  price: {fontFamily: extraBold, fontSize: 16, lineHeight: 22},
  header: {fontFamily: semiBold, fontSize: 17, lineHeight: 24},
  title: {fontFamily: bold, fontSize: 20, lineHeight: 26},
  value: {
    fontFamily: extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  display: {
    fontFamily: extraBold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -1,
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
