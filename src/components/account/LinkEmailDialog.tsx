import {zodResolver} from '@hookform/resolvers/zod';
import {newCredentialsSchema} from '@mintgauge/core';
import {noop} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useLinkEmail} from '../../hooks/useSession';
import {getErrorMessage} from '../../services/api/errors';
import {CredentialFields, EMPTY_CREDENTIALS} from '../auth/CredentialFields';
import {AppText, FormDialog, useSnackbar} from '../shared';

/** Adds an e-mail and password to the current anonymous account. */
export function LinkEmailDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const linkEmail = useLinkEmail();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: zodResolver(newCredentialsSchema),
    defaultValues: EMPTY_CREDENTIALS,
  });
  const submitForm = form.handleSubmit(credentials => {
    if (!linkEmail.isPending) {
      // The callbacks of `mutate` would not run, because linking unmounts a prompt that holds this dialog.
      linkEmail.mutateAsync(credentials).then(() => {
        showSnackbar('E-mail linked');
        onClose();
      }, noop);
    }
  });
  return (
    <FormDialog
      title="Link an e-mail"
      submitLabel="Link e-mail"
      hasTypedText={form.formState.isDirty}
      isSubmitting={linkEmail.isPending}
      errorMessage={linkEmail.error && getErrorMessage(linkEmail.error)}
      onSubmit={submitForm}
      onCancel={onClose}>
      <AppText variant="secondary" color="onSurfaceVariant">
        Choose a password, and you can open your collection on any phone.
      </AppText>
      <CredentialFields form={form} isNewPassword onSubmit={submitForm} />
    </FormDialog>
  );
}
