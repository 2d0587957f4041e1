import {zodResolver} from '@hookform/resolvers/zod';
import {resetCodeRequestSchema} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useRequestResetCode} from '../../hooks/useSession';
import {getErrorMessage} from '../../services/api/errors';
import {AppButton, AppText, FormTextField, Notice, Panel} from '../shared';
import {EMAIL_INPUT_PROPS} from './CredentialFields';

interface ResetCodeRequestFormProps {
  email: string;
  isEmailEditable: boolean;
  onRequested: (email: string) => void;
}

export function ResetCodeRequestForm({
  email,
  isEmailEditable,
  onRequested,
}: ResetCodeRequestFormProps): ReactElement {
  const {mutate, isPending, error} = useRequestResetCode();
  const form = useForm({
    resolver: zodResolver(resetCodeRequestSchema),
    defaultValues: {email},
  });
  const submitForm = form.handleSubmit(request => {
    if (!isPending) {
      mutate(request, {onSuccess: () => onRequested(request.email)});
    }
  });
  return (
    <Panel>
      <AppText color="onSurfaceVariant">
        We'll e-mail you a code that lets you choose a new password.
      </AppText>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Account e-mail"
        readOnly={!isEmailEditable}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <AppButton label="Send code" isLoading={isPending} onPress={submitForm} />
    </Panel>
  );
}
