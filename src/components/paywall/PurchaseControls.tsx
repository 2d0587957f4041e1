import {type Entitlement, isHigherPlan, type Plan} from '@mintgauge/core';
import type {ComponentProps, ReactElement} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {
  type PurchaseAction,
  useHasUnconfirmedPurchase,
  usePurchaseAction,
} from '../../hooks/usePurchases';
import {getErrorMessage} from '../../services/api/errors';
import {PLAN_LABELS} from '../../utils/plans';
import {AppButton, ButtonRow, Notice, useSnackbar} from '../shared';
import {describeOutcome} from './purchaseText';
import {STORE, useOpenStoreSubscriptions} from './storeSubscriptions';

interface PurchaseControlsProps {
  entitlement: Entitlement;
  selectedPlan: Plan;
  onConfirmed: () => void;
}

/** The Paywall's footer: the last attempt's problem, Restore, and the action for the selected plan. */
export function PurchaseControls({
  entitlement,
  selectedPlan,
  onConfirmed,
}: PurchaseControlsProps): ReactElement {
  const {
    mutate,
    isPending,
    variables,
    data: outcome,
    error,
  } = usePurchaseAction();
  const hasUnconfirmedPurchase = useHasUnconfirmedPurchase();
  const isOnline = useIsOnline();
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  const showSnackbar = useSnackbar();
  const isRestoring = isPending && variables.type === 'restore';

  function runAction(action: PurchaseAction): void {
    if (!isPending) {
      mutate(action, {
        onSuccess(result) {
          if (result.status === 'confirmed') {
            showSnackbar(describeOutcome(result));
            onConfirmed();
          }
        },
      });
    }
  }

  function getNotice(): ComponentProps<typeof Notice> | null {
    if (hasUnconfirmedPurchase) {
      return {
        tone: 'warning',
        message:
          "We couldn't confirm your purchase yet. It's saved on this phone, and trying again won't charge you twice.",
      };
    }
    if (!isOnline) {
      return {
        tone: 'warning',
        message: "You're offline. Connect to change your plan.",
      };
    }
    if (error) {
      return {tone: 'error', message: getErrorMessage(error)};
    }
    return outcome &&
      outcome.status !== 'confirmed' &&
      outcome.status !== 'cancelled'
      ? {
          tone: outcome.status === 'refused' ? 'error' : 'primary',
          message: describeOutcome(outcome),
        }
      : null;
  }

  function getMainAction(): ComponentProps<typeof AppButton> {
    if (hasUnconfirmedPurchase) {
      return {label: 'Try again', onPress: () => runAction({type: 'retry'})};
    }
    const {plan, pendingPlan} = entitlement;
    if (selectedPlan === 'free' && plan !== 'free') {
      return {
        label: `Cancel in ${STORE.name}`,
        onPress: openStoreSubscriptions,
      };
    }
    // Buying the current plan again withdraws a downgrade to another paid plan.
    const isDowngradePurchased = pendingPlan !== null && pendingPlan !== 'free';
    if (
      selectedPlan === 'free' ||
      selectedPlan === (isDowngradePurchased ? pendingPlan : plan)
    ) {
      return {
        label: selectedPlan === plan ? 'Your current plan' : 'Your next plan',
        isDisabled: true,
        onPress: () => {},
      };
    }
    return {
      label: `${isHigherPlan(selectedPlan, plan) ? 'Upgrade' : 'Switch'} to ${PLAN_LABELS[selectedPlan]}`,
      isDisabled: !isOnline,
      onPress: () => runAction({type: 'purchase', plan: selectedPlan}),
    };
  }

  const mainAction = getMainAction();
  const notice = !isPending && getNotice();
  return (
    <>
      {notice && <Notice {...notice} />}
      <ButtonRow
        secondary={
          <AppButton
            variant="secondary"
            label="Restore"
            isLoading={isRestoring}
            onPress={() => runAction({type: 'restore'})}
          />
        }
        primary={
          <AppButton
            key={mainAction.label}
            {...mainAction}
            {...(isPending &&
              !isRestoring && {label: 'Confirming…', isLoading: true})}
          />
        }
      />
    </>
  );
}
