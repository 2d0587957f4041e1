import {countCreditsLeft, type Entitlement} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {formatDate} from '../../utils/formatters';
import {AppText} from '../shared';

export function PaywallHeadline({
  entitlement,
}: {
  entitlement: Entitlement;
}): ReactElement {
  const hasCredits = countCreditsLeft(entitlement) > 0;
  return (
    <View style={styles.headline}>
      <AppText role="heading" variant="value" align="center">
        {hasCredits ? 'Choose your plan' : "You're out of grades"}
      </AppText>
      <AppText variant="secondary" color="onSurfaceVariant" align="center">
        {!hasCredits &&
          `Your credits refresh on ${formatDate(entitlement.periodEnd)}. `}
        Every plan has unlimited identification, price checks and history.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({headline: {gap: SPACING.xs}});
