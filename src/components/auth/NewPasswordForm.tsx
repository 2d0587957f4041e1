import {zodResolver} from '@hookform/resolvers/zod';
import {
  passwordResetSchema,
  RESET_CODE_LIFETIME_MINUTES,
} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useResetPassword} from '../../hooks/useSession';
import {getErrorMessage} from '../../services/api/errors';
import {AppButton, AppText, FormTextField, Notice, Panel} from '../shared';
import {PasswordField} from './CredentialFields';

interface NewPasswordFormProps {
  email: string;
  /** Called only if the user stays the same, since a change of user unmounts every screen. */
  onChanged: () => void;
  onRequestNewCode: () => void;
}

export function NewPasswordForm({
  email,
  onChanged,
  onRequestNewCode,
}: NewPasswordFormProps): ReactElement {
  const {mutate, isPending, error} = useResetPassword();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: {email, code: '', password: ''},
  });
  const submitForm = form.handleSubmit(reset => {
    if (!isPending) {
      mutate(reset, {onSuccess: onChanged});
    }
  });
  return (
    <Panel>
      <AppText role="heading" variant="title">
        Check your e-mail
      </AppText>
      <AppText color="onSurfaceVariant">
        If <AppText variant="bodyStrong">{email}</AppText> has an account, a
        code is on its way. It works for {RESET_CODE_LIFETIME_MINUTES} minutes.
      </AppText>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNewPassword
        onSubmit={submitForm}
      />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <AppButton
        label="Save password"
        isLoading={isPending}
        onPress={submitForm}
      />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        This signs you out on your other devices.
      </AppText>
      <AppButton
        variant="text"
        label="Get a new code"
        onPress={onRequestNewCode}
      />
    </Panel>
  );
}
