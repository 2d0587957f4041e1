import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {DARK_THEME, LIGHT_THEME, type AppTheme} from './themes';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Returns a hook for styles that depend on the theme. All instances of a component share one style sheet per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles(): Styles {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
