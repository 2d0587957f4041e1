import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';

interface ButtonRowProps {
  secondary: ReactNode;
  primary: ReactNode;
}

/** Two buttons side by side, the primary one wider. They stack when their labels do not fit. */
export function ButtonRow({secondary, primary}: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary ? <View style={styles.secondary}>{secondary}</View> : null}
      <View style={styles.primary}>{primary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  secondary: {flexGrow: 1},
  primary: {flexGrow: 3},
});
