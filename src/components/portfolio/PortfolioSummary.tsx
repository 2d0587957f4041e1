import type {ValuePoint} from '@mintgauge/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePortfolio} from '../../hooks/usePortfolio';
import {DEFAULT_PERIOD_DAY_COUNT} from '../../services/portfolio/loadPortfolio';
import {SPACING, useIsShortWindow} from '../../theme';
import {formatCount} from '../../utils/formatters';
import {AreaChart} from '../charts/AreaChart';
import {formatPointDate} from '../charts/chartText';
import {usePointSelection} from '../charts/usePointSelection';
import {ChangePill} from '../pricing/ChangePill';
import {formatCents} from '../pricing/priceText';
import {AppIcon, AppText, Touchable} from '../shared';

const CHART_HEIGHT = 56;

function SummaryRow({
  caption,
  children,
}: {
  caption: string;
  children?: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.reading}>
        {children}
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <Touchable
        aria-label="Top movers"
        style={styles.link}
        onPress={() => navigation.navigate('Portfolio')}>
        <AppText variant="strong" color="primary">
          Movers
        </AppText>
        <AppIcon name="chevron-right" size={20} color="primary" />
      </Touchable>
    </View>
  );
}

function TrendSummary({
  points,
  hasChart,
}: {
  points: ValuePoint[];
  hasChart: boolean;
}): ReactElement {
  const {point, change, ...selection} = usePointSelection(points);
  return (
    <View>
      {selection.selectedIndex === null ? (
        <SummaryRow caption={formatCount(points.length - 1, 'day')}>
          <ChangePill change={change} />
        </SummaryRow>
      ) : (
        <SummaryRow caption={formatPointDate(point)}>
          <AppText variant="strong">{formatCents(point.valueCents)}</AppText>
        </SummaryRow>
      )}
      {hasChart && (
        <AreaChart
          title="Collection value"
          points={points}
          height={CHART_HEIGHT}
          {...selection}
        />
      )}
    </View>
  );
}

/** The collection's recent price change and chart, for the panel that shows its total. */
export function PortfolioSummary(): ReactElement | null {
  const {data: portfolio, isError} = usePortfolio();
  const hasChart = !useIsShortWindow();
  if (portfolio === undefined) {
    // The chart's space is reserved so that the list does not move when it arrives.
    return (
      <View style={hasChart && !isError && styles.placeholder}>
        <SummaryRow
          caption={
            isError
              ? "Couldn't load the price history."
              : 'Loading price history…'
          }
        />
      </View>
    );
  }
  const {points} = portfolio.trends[DEFAULT_PERIOD_DAY_COUNT];
  if (points.length === 0) {
    return null;
  }
  return points.length === 1 ? (
    <SummaryRow caption="The chart starts tomorrow." />
  ) : (
    <TrendSummary points={points} hasChart={hasChart} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  reading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  caption: {flexShrink: 1},
  link: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs},
  placeholder: {paddingBottom: CHART_HEIGHT},
});
