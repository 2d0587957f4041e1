import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppText} from '../shared';

interface AmountRowProps {
  label: string;
  detail?: string;
  /** The amount. */
  children: ReactNode;
}

/** A line of a statement, which a screen reader announces as one item. */
export function AmountRow({
  label,
  detail,
  children,
}: AmountRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText variant={detail ? 'strong' : 'secondary'}>{label}</AppText>
        {detail ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flex: 1},
});
