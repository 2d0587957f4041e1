import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import {useUser} from '../../hooks/useSession';
import {Section, SettingsRow} from '../shared';
import {LinkEmailDialog} from './LinkEmailDialog';
import {SignOutDialog} from './SignOutDialog';

export function SignInSection(): ReactElement {
  const navigation = useNavigation();
  const {email} = useUser();
  const [openDialog, setOpenDialog] = useState<'linkEmail' | 'signOut' | null>(
    null,
  );
  const openLinkDialog = (): void => setOpenDialog('linkEmail');
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <Section title="Sign-in" isPadded={false}>
      {email ? (
        <>
          <SettingsRow
            icon="account-circle-outline"
            title="Signed in"
            subtitle={email}
          />
          <Divider />
          <SettingsRow
            icon="lock-reset"
            title="Change password"
            onPress={() => navigation.navigate('PasswordReset', {email})}
          />
        </>
      ) : (
        <>
          <SettingsRow
            icon="email-plus-outline"
            title="Link an e-mail"
            subtitle="Keep your cards on any phone"
            onPress={openLinkDialog}
          />
          <Divider />
          <SettingsRow
            icon="login"
            title="Sign in to your account"
            subtitle="Your cards come with you"
            onPress={() => navigation.navigate('AccountSignIn')}
          />
        </>
      )}
      <Divider />
      <SettingsRow
        icon="logout"
        title="Sign out"
        onPress={() => setOpenDialog('signOut')}
      />
      {openDialog === 'linkEmail' && <LinkEmailDialog onClose={closeDialog} />}
      {openDialog === 'signOut' && (
        <SignOutDialog onLinkEmail={openLinkDialog} onClose={closeDialog} />
      )}
    </Section>
  );
}
