import type {ReactElement} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {Logo} from '../../components/shared';
import {FIXED_COLORS} from '../../theme';

/** Continues the native launch screen while the session and its database open. */
export function SplashScreen(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Mintgauge"
      style={styles.splash}>
      <StatusBar barStyle="light-content" />
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.headerGradient[0],
  },
});
