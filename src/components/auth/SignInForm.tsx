import {zodResolver} from '@hookform/resolvers/zod';
import {loginRequestSchema, newCredentialsSchema} from '@mintgauge/core';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useCreateAccount, useSignIn} from '../../hooks/useSession';
import {getErrorMessage} from '../../services/api/errors';
import {AppButton, Notice, Panel} from '../shared';
import {CredentialFields, EMPTY_CREDENTIALS} from './CredentialFields';

/** Signs in with an e-mail and password, or creates an account with them. */
export function SignInForm({
  canCreateAccount = true,
}: {
  canCreateAccount?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const [isCreating, setIsCreating] = useState(false);
  const signIn = useSignIn();
  const createAccount = useCreateAccount();
  const mutation = isCreating ? createAccount : signIn;
  const form = useForm({
    resolver: zodResolver(
      isCreating ? newCredentialsSchema : loginRequestSchema,
    ),
    defaultValues: EMPTY_CREDENTIALS,
  });

  const submitForm = form.handleSubmit(credentials => {
    if (!mutation.isPending) {
      mutation.mutate(credentials);
    }
  });
  const toggleMode = (): void => {
    mutation.reset();
    form.clearErrors();
    setIsCreating(!isCreating);
  };

  return (
    <Panel>
      <CredentialFields
        form={form}
        isNewPassword={isCreating}
        onSubmit={submitForm}
      />
      {mutation.error && (
        <Notice tone="error" message={getErrorMessage(mutation.error)} />
      )}
      <AppButton
        variant={canCreateAccount ? 'secondary' : 'primary'}
        label={isCreating ? 'Create account' : 'Sign in'}
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
      <View style={styles.links}>
        {canCreateAccount && (
          <AppButton
            variant="text"
            label={
              isCreating ? 'I already have an account' : 'Create an account'
            }
            onPress={toggleMode}
          />
        )}
        {!isCreating && (
          <AppButton
            variant="text"
            label="Forgot password?"
            onPress={() =>
              navigation.navigate('PasswordReset', {
                email: form.getValues('email'),
              })
            }
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
