import type {ReactElement} from 'react';
import {AppearanceSection} from '../../components/account/AppearanceSection';
import {HelpSection} from '../../components/account/HelpSection';
import {PlanSection} from '../../components/account/PlanSection';
import {SignInSection} from '../../components/account/SignInSection';
import {StorageSection} from '../../components/account/StorageSection';
import {SubscriptionSection} from '../../components/account/SubscriptionSection';
import {TransferSection} from '../../components/export/TransferSection';
import {
  OfflineBanner,
  Panel,
  Screen,
  ScreenHeader,
  SettingsRow,
} from '../../components/shared';
import type {TabScreenProps} from '../../navigation/routes';

export function AccountScreen({
  navigation,
}: TabScreenProps<'Account'>): ReactElement {
  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Account" />
          <OfflineBanner />
        </>
      }>
      <PlanSection />
      <SignInSection />
      <TransferSection />
      <SubscriptionSection />
      <AppearanceSection />
      <StorageSection />
      <HelpSection />
      <Panel isPadded={false}>
        <SettingsRow
          icon="delete-outline"
          title="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Panel>
    </Screen>
  );
}
