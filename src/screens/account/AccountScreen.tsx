import {useState, type ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import {AppearanceSection} from '../../components/account/AppearanceSection';
import {LinkEmailDialog} from '../../components/account/LinkEmailDialog';
import {PlanSection} from '../../components/account/PlanSection';
import {SignOutDialog} from '../../components/account/SignOutDialog';
import {
  OfflineBanner,
  Screen,
  ScreenHeader,
  Section,
  SettingsRow,
} from '../../components/shared';
import {useSession} from '../../hooks/useSession';

export function AccountScreen(): ReactElement {
  const {user} = useSession();
  const [openDialog, setOpenDialog] = useState<'linkEmail' | 'signOut' | null>(
    null,
  );
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Account" />
          <OfflineBanner />
        </>
      }>
      <PlanSection />
      <AppearanceSection />
      <Section title="Sign-in" isPadded={false}>
        {user?.email ? (
          <SettingsRow
            icon="account-circle-outline"
            title="Signed in"
            subtitle={user.email}
          />
        ) : (
          <SettingsRow
            icon="email-plus-outline"
            title="Link an e-mail"
            subtitle="Keep your cards if you change phones"
            onPress={() => setOpenDialog('linkEmail')}
          />
        )}
        <Divider />
        <SettingsRow
          icon="logout"
          title="Sign out"
          isDestructive
          onPress={() => setOpenDialog('signOut')}
        />
      </Section>
      {openDialog === 'linkEmail' && <LinkEmailDialog onClose={closeDialog} />}
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
    </Screen>
  );
}
