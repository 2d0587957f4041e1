import type {ReactElement} from 'react';
import {SignInForm} from '../../components/auth/SignInForm';
import {Notice, Screen, ScreenHeader} from '../../components/shared';
import type {StackScreenProps} from '../../navigation/routes';

export function AccountSignInScreen({
  navigation,
}: StackScreenProps<'AccountSignIn'>): ReactElement {
  return (
    <Screen
      header={
        <ScreenHeader title="Sign in" onBack={() => navigation.goBack()} />
      }>
      <Notice message="The cards, unfinished scans and any plan on this phone move to the account you sign in to." />
      <SignInForm canCreateAccount={false} />
    </Screen>
  );
}
