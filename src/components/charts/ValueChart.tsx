import type {ValuePoint} from '@mintgauge/core';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AmountRow} from '../pricing/AmountRow';
import {ChangePill} from '../pricing/ChangePill';
import {formatCents} from '../pricing/priceText';
import {AppDialog, AppIconButton, AppText} from '../shared';
import {AreaChart} from './AreaChart';
import {findValueExtent} from './chartGeometry';
import {formatPointDate} from './chartText';
import {usePointSelection} from './usePointSelection';

const CHART_HEIGHT = 140;
const SINGLE_POINT_HEIGHT = 40;

interface ValueChartProps {
  title: string;
  /** At least one, in ascending time. */
  points: readonly ValuePoint[];
  valueVariant?: 'title' | 'value';
}

/** A value with its change and chart. Dragging reads each day, and a dialog lists the same days as text. */
export function ValueChart({
  title,
  points,
  valueVariant = 'title',
}: ValueChartProps): ReactElement {
  const {point, change, ...selection} = usePointSelection(points);
  const [isListOpen, setIsListOpen] = useState(false);
  const hasTrend = points.length > 1;
  const [low, high] = findValueExtent(points).map(formatCents);
  return (
    <View style={styles.chart}>
      <View style={styles.row}>
        <View accessible style={styles.reading}>
          <AppText variant="caption" color="onSurfaceVariant">
            {formatPointDate(point)}
          </AppText>
          <AppText variant={valueVariant}>
            {formatCents(point.valueCents)}
          </AppText>
          {hasTrend && <ChangePill change={change} />}
        </View>
        {hasTrend && (
          <AppIconButton
            icon="table"
            label="List daily values"
            color="onSurfaceVariant"
            style={styles.listButton}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </View>
      <AreaChart
        title={title}
        points={points}
        height={hasTrend ? CHART_HEIGHT : SINGLE_POINT_HEIGHT}
        {...selection}
      />
      {hasTrend ? (
        <View aria-hidden style={styles.row}>
          {[points[0], points[points.length - 1]].map(endPoint => (
            <AppText
              key={endPoint.timeMs}
              variant="caption"
              color="onSurfaceVariant">
              {formatPointDate(endPoint)}
            </AppText>
          ))}
        </View>
      ) : null}
      <AppText variant="caption" color="onSurfaceVariant">
        {hasTrend
          ? `Low ${low} · High ${high}`
          : 'Refresh the price on another day to see a trend.'}
      </AppText>
      {isListOpen && (
        <AppDialog title={title} onDismiss={() => setIsListOpen(false)}>
          {[...points].reverse().map(listedPoint => (
            <AmountRow
              key={listedPoint.timeMs}
              label={formatPointDate(listedPoint)}>
              <AppText variant="strong">
                {formatCents(listedPoint.valueCents)}
              </AppText>
            </AmountRow>
          ))}
        </AppDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: SPACING.sm},
  row: {flexDirection: 'row', justifyContent: 'space-between'},
  reading: {flex: 1, alignItems: 'flex-start', gap: 2},
  listButton: {marginTop: -SPACING.sm, marginRight: -SPACING.sm},
});
