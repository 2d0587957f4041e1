import {systemClock, type PriceResponse, type Slab} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {formatAge, formatCount, formatMoney} from '../../utils/formatters';
import {AppText} from '../shared';

export function PriceSummary({
  price,
  slab,
}: {
  price: Extract<PriceResponse, {status: 'ok'}>;
  slab: Slab | null;
}): ReactElement {
  const {median, low, high, currency, sampleCount, takenAt} = price;
  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <View accessible>
          <AppText variant="caption" color="onSurfaceVariant">
            Median
          </AppText>
          <AppText variant="title">{formatMoney(median, currency)}</AppText>
        </View>
        <View accessible>
          <AppText variant="caption" color="onSurfaceVariant">
            Range
          </AppText>
          <AppText variant="bodyStrong" style={styles.range}>
            {formatMoney(low, currency)} – {formatMoney(high, currency)}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        Asking prices from {formatCount(sampleCount, 'listing')} of{' '}
        {slab ? [slab.company, slab.grade].join(' ').trim() : 'ungraded'}{' '}
        copies, checked {formatAge(takenAt, systemClock.getNow())}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.sm},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xxl,
    rowGap: SPACING.sm,
  },
  range: {marginTop: 3},
});
