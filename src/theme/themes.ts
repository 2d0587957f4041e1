import type {Theme as NavigationTheme} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import {DARK_COLORS, FIXED_COLORS, LIGHT_COLORS, type Palette} from './colors';
import {FONT_FAMILIES, TYPOGRAPHY} from './tokens';

export type AppTheme = MD3Theme & {colors: Palette};

const BASE_FONT = {
  fontFamily: FONT_FAMILIES.regular,
  fontWeight: 'normal',
  letterSpacing: 0,
} as const;

const PAPER_FONTS: MD3Theme['fonts'] = {
  ...configureFonts({config: BASE_FONT}),
  headlineSmall: {...BASE_FONT, ...TYPOGRAPHY.title},
  titleLarge: {...BASE_FONT, ...TYPOGRAPHY.header},
  titleMedium: {...BASE_FONT, ...TYPOGRAPHY.bodyStrong},
  titleSmall: {...BASE_FONT, ...TYPOGRAPHY.strong},
  labelLarge: {...BASE_FONT, ...TYPOGRAPHY.strong},
  labelMedium: {...BASE_FONT, ...TYPOGRAPHY.label},
  labelSmall: {...BASE_FONT, ...TYPOGRAPHY.label},
};

function createAppTheme(
  baseTheme: MD3Theme,
  palette: Palette,
  inversePalette: Palette,
): AppTheme {
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...baseTheme.colors,
      ...palette,
      onBackground: palette.onSurface,
      onPrimaryContainer: palette.primary,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      onError: palette.onPrimary,
      onErrorContainer: palette.error,
      inverseSurface: inversePalette.surfaceVariant,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      backdrop: FIXED_COLORS.scrim,
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
    },
  };
}

export const LIGHT_THEME = createAppTheme(
  MD3LightTheme,
  LIGHT_COLORS,
  DARK_COLORS,
);
export const DARK_THEME = createAppTheme(
  MD3DarkTheme,
  DARK_COLORS,
  LIGHT_COLORS,
);

export function createNavigationTheme({
  dark,
  colors,
}: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: {
      regular: {fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal'},
      medium: {fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal'},
      bold: {fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal'},
      heavy: {fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal'},
    },
  };
}
