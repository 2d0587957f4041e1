import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {CollectionTotals} from '../../services/replica/collectionQuery';
import {createStyleHook, RADII, SPACING, useIsShortWindow} from '../../theme';
import {formatCount} from '../../utils/formatters';
import {AppText, Panel} from '../shared';
import {formatTotalValue} from './formatTotals';

interface CollectionSummaryProps {
  title: string;
  totals: Omit<CollectionTotals, 'copyCount'>;
  children?: ReactNode;
}

/** The value and size of a set of cards. */
export function CollectionSummary({
  title,
  totals,
  children,
}: CollectionSummaryProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsShortWindow();
  const {totalValue, cardCount, unpricedCount} = totals;
  const valueText = formatTotalValue(totalValue);
  return (
    <Panel style={[styles.panel, isCompact && styles.compactPanel]}>
      <View style={styles.titleRow}>
        {isCompact ? (
          <AppText
            role="heading"
            aria-label={`${title}: ${valueText}`}
            variant="title">
            {valueText}
          </AppText>
        ) : (
          <AppText variant="overline" color="onSurfaceVariant">
            {title}
          </AppText>
        )}
        <View style={styles.count}>
          <AppText variant="label" color="primary">
            {formatCount(cardCount, 'card')}
          </AppText>
        </View>
      </View>
      {!isCompact && <AppText variant="value">{valueText}</AppText>}
      <AppText variant="caption" color="onSurfaceVariant">
        Based on asking prices
        {unpricedCount > 0 &&
          ` · ${formatCount(unpricedCount, 'card')} without a price`}
      </AppText>
      {children}
    </Panel>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  panel: {
    gap: 2,
    paddingBottom: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
  },
  compactPanel: {
    marginTop: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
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
