import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, FIXED_COLORS, SPACING} from '../../theme';
import {GradientFill} from './GradientFill';
import {LightStatusBar} from './LightStatusBar';

/** A screen header that is dark in both themes and extends under the status bar. */
export function GradientHeader({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={{paddingTop: insets.top}}>
      <GradientFill colors={FIXED_COLORS.headerGradient} />
      <LightStatusBar />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
});
