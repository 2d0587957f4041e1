import {useState, type ReactElement} from 'react';
import {NewPasswordForm} from '../../components/auth/NewPasswordForm';
import {ResetCodeRequestForm} from '../../components/auth/ResetCodeRequestForm';
import {Screen, ScreenHeader, useSnackbar} from '../../components/shared';
import {useSession} from '../../hooks/useSession';
import type {StackScreenProps} from '../../navigation/routes';

/** Resets a forgotten password, or changes that of the signed-in account. */
export function PasswordResetScreen({
  navigation,
  route,
}: StackScreenProps<'PasswordReset'>): ReactElement {
  const isSignedIn = Boolean(useSession().user?.email);
  const showSnackbar = useSnackbar();
  const [email, setEmail] = useState(route.params.email);
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  return (
    <Screen
      header={
        <ScreenHeader
          title={isSignedIn ? 'Change password' : 'Reset password'}
          onBack={() => navigation.goBack()}
        />
      }>
      {isCodeRequested ? (
        <NewPasswordForm
          email={email}
          onChanged={() => {
            showSnackbar('Password changed');
            navigation.goBack();
          }}
          onRequestNewCode={() => setIsCodeRequested(false)}
        />
      ) : (
        <ResetCodeRequestForm
          email={email}
          isEmailEditable={!isSignedIn}
          onRequested={requestedEmail => {
            setEmail(requestedEmail);
            setIsCodeRequested(true);
          }}
        />
      )}
    </Screen>
  );
}
