import {useState, type ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import {
  STORE,
  useOpenStoreSubscriptions,
} from '../../components/paywall/storeSubscriptions';
import {
  AppButton,
  MutationConfirmDialog,
  Notice,
  Screen,
  ScreenHeader,
  Section,
  SettingsRow,
  useSnackbar,
} from '../../components/shared';
import {useCollectionTotals} from '../../hooks/useCollection';
import {useDeleteAccount} from '../../hooks/useSession';
import type {StackScreenProps} from '../../navigation/routes';
import {formatCount} from '../../utils/formatters';

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactElement {
  const {data: totals} = useCollectionTotals();
  const showSnackbar = useSnackbar();
  const deleteAccount = useDeleteAccount(() =>
    showSnackbar('Your account has been deleted'),
  );
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={
        <ScreenHeader
          title="Delete account"
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <AppButton
          variant="danger"
          label="Delete my account"
          onPress={() => setIsConfirming(true)}
        />
      }>
      <Section title="What is deleted" isPadded={false}>
        <SettingsRow
          icon="cards-outline"
          title={
            totals?.cardCount
              ? `Your collection of ${formatCount(totals.cardCount, 'card')}`
              : 'Your collection'
          }
          subtitle="With every scan, report, note and value. To keep a copy, export it from Account first."
        />
        <Divider />
        <SettingsRow
          icon="image-outline"
          title="Your photos"
          subtitle="Erased from our servers within 30 days."
        />
        <Divider />
        <SettingsRow
          icon="account-circle-outline"
          title="Your sign-in"
          subtitle="You're signed out on every device."
        />
      </Section>
      <Section title="If you subscribe">
        <Notice
          tone="warning"
          message={`Deleting your account doesn't stop the payments. Cancel the subscription in ${STORE.name} first.`}
        />
        <AppButton
          variant="secondary"
          icon="open-in-new"
          label="Open store subscriptions"
          onPress={openStoreSubscriptions}
        />
      </Section>
      {isConfirming && (
        <MutationConfirmDialog
          title="Delete your account?"
          message="Your collection and photos will be gone for good. This can't be undone."
          confirmLabel="Delete"
          mutation={deleteAccount}
          input={undefined}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
