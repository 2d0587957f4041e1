import type {Plan} from '@mintgauge/core';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {LinkEmailPrompt} from '../../components/account/LinkEmailPrompt';
import {PaywallHeadline} from '../../components/paywall/PaywallHeadline';
import {PlanCard} from '../../components/paywall/PlanCard';
import {PurchaseControls} from '../../components/paywall/PurchaseControls';
import {RenewalTerms} from '../../components/paywall/RenewalTerms';
import {
  ErrorState,
  LoadingState,
  Screen,
  ScreenHeader,
} from '../../components/shared';
import {useEntitlement} from '../../hooks/useEntitlement';
import {usePlanOffers} from '../../hooks/usePurchases';
import {useUser} from '../../hooks/useSession';
import type {StackScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme';

export function PaywallScreen({
  navigation,
}: StackScreenProps<'Paywall'>): ReactElement {
  const {isAnonymous} = useUser();
  const {data: entitlement} = useEntitlement();
  const offers = usePlanOffers();
  const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);
  const goBack = (): void => navigation.goBack();
  const header = <ScreenHeader title="Plans" onBack={goBack} />;

  if (!offers.data || !entitlement) {
    return (
      <Screen header={header}>
        {offers.isError ? (
          <ErrorState
            title="Couldn't load the plans"
            message="The store didn't answer. Check your connection."
            onRetry={() => offers.refetch()}
          />
        ) : (
          <LoadingState label="Loading plans…" />
        )}
      </Screen>
    );
  }
  const selectedPlan =
    chosenPlan ?? (entitlement.plan === 'free' ? 'basic' : 'pro');
  return (
    <Screen
      header={header}
      footer={
        <PurchaseControls
          entitlement={entitlement}
          selectedPlan={selectedPlan}
          onConfirmed={goBack}
        />
      }>
      <PaywallHeadline entitlement={entitlement} />
      <View style={styles.list}>
        <View role="radiogroup" aria-label="Plan" style={styles.list}>
          {offers.data.map(offer => (
            <PlanCard
              key={offer.plan}
              offer={offer}
              isCurrent={offer.plan === entitlement.plan}
              isSelected={offer.plan === selectedPlan}
              onSelect={() => setChosenPlan(offer.plan)}
            />
          ))}
        </View>
        {isAnonymous && <LinkEmailPrompt reason="Use your plan on any phone" />}
      </View>
      <RenewalTerms />
    </Screen>
  );
}

const styles = StyleSheet.create({list: {gap: SPACING.sm}});
