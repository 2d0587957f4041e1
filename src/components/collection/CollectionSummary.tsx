import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {CollectionTotals} from '../../services/replica/collectionQuery';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {formatCount, formatMoney} from '../../utils/formatters';
import {AppText, Panel} from '../shared';

export function CollectionSummary({
  totals,
}: {
  totals: CollectionTotals;
}): ReactElement {
  const styles = useStyles();
  const {totalValue, cardCount, unpricedCount} = totals;
  return (
    <Panel style={styles.panel}>
      <View style={styles.titleRow}>
        <AppText variant="overline" color="onSurfaceVariant">
          Total value
        </AppText>
        <View style={styles.count}>
          <AppText variant="label" color="primary">
            {formatCount(cardCount, 'card')}
          </AppText>
        </View>
      </View>
      <AppText variant="value">{formatMoney(totalValue)}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        Based on asking prices
        {unpricedCount > 0 &&
          ` · ${formatCount(unpricedCount, 'card')} without a price`}
      </AppText>
    </Panel>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  panel: {gap: 2, margin: SPACING.lg, marginBottom: SPACING.md},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  count: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
