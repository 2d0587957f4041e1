import {countCreditsLeft, CREDIT_PERIOD_DAYS} from '@mintgauge/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useEntitlement} from '../../hooks/useEntitlement';
import {SPACING} from '../../theme';
import {formatCount, formatDate} from '../../utils/formatters';
import {
  describePendingPlan,
  formatRemainingCredits,
  PLAN_LABELS,
} from '../../utils/plans';
import {
  AppButton,
  AppText,
  LoadingState,
  Meter,
  Notice,
  Section,
} from '../shared';

export function PlanSection(): ReactElement {
  const navigation = useNavigation();
  const {data: entitlement} = useEntitlement();
  if (!entitlement) {
    return (
      <Section title="Plan">
        <LoadingState label="Checking your plan…" />
      </Section>
    );
  }
  const {plan, gradesAllowed, gradesUsed, periodEnd, pendingPlan} = entitlement;
  const pendingChange = describePendingPlan(entitlement);
  return (
    <Section title="Plan">
      <View>
        <AppText variant="title">{PLAN_LABELS[plan]} plan</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {formatCount(gradesAllowed, 'full grade')} every {CREDIT_PERIOD_DAYS}{' '}
          days. Identifying and pricing are unlimited.
        </AppText>
      </View>
      <View role="group" aria-label="Grade credits" style={styles.credits}>
        <View style={styles.row}>
          <AppText variant="strong">Grade credits</AppText>
          <AppText variant="price">
            {formatRemainingCredits(entitlement)}
          </AppText>
        </View>
        <Meter fraction={countCreditsLeft(entitlement) / gradesAllowed} />
        <View style={styles.row}>
          <AppText variant="caption" color="onSurfaceVariant">
            {gradesUsed} used
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            Refreshes {formatDate(periodEnd)}
          </AppText>
        </View>
      </View>
      {pendingChange &&
        (pendingPlan === 'free' ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {pendingChange}
          </AppText>
        ) : (
          <Notice
            tone="warning"
            icon="calendar-clock"
            message={pendingChange}
          />
        ))}
      <AppButton
        variant={plan === 'free' ? 'primary' : 'secondary'}
        label={plan === 'pro' ? 'Change plan' : 'Upgrade'}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  credits: {gap: SPACING.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
