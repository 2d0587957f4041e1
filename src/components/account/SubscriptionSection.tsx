import type {ReactElement} from 'react';
import {ActivityIndicator, Divider} from 'react-native-paper';
import {useEntitlement} from '../../hooks/useEntitlement';
import {usePurchaseAction} from '../../hooks/usePurchases';
import {getErrorMessage} from '../../services/api/errors';
import {describeOutcome} from '../paywall/purchaseText';
import {STORE, useOpenStoreSubscriptions} from '../paywall/storeSubscriptions';
import {Section, SettingsRow, useSnackbar} from '../shared';

export function SubscriptionSection(): ReactElement {
  const {data: entitlement} = useEntitlement();
  const {mutate, isPending} = usePurchaseAction();
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  const showSnackbar = useSnackbar();
  const restorePurchases = (): void =>
    mutate(
      {type: 'restore'},
      {
        onSuccess: outcome => showSnackbar(describeOutcome(outcome)),
        onError: error => showSnackbar(getErrorMessage(error)),
      },
    );
  return (
    <Section title="Subscription" isPadded={false}>
      {entitlement && entitlement.plan !== 'free' && (
        <>
          <SettingsRow
            icon="open-in-new"
            title="Manage subscription"
            subtitle={`Cancel or change payment in ${STORE.name}`}
            onPress={openStoreSubscriptions}
          />
          <Divider />
        </>
      )}
      <SettingsRow
        icon="restore"
        title="Restore purchases"
        accessory={
          isPending ? (
            <ActivityIndicator size={20} aria-label="Restoring" />
          ) : undefined
        }
        onPress={isPending ? undefined : restorePurchases}
      />
    </Section>
  );
}
