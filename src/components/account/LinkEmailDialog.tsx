import {zodResolver} from '@hookform/resolvers/zod';
import {newCredentialsSchema} from '@mintgauge/core';
import {noop} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useLinkEmail} from '../../hooks/useSession';
import {getErrorMessage} from '../../services/api/errors';
import {CredentialFields, EMPTY_CREDENTIALS} from '../auth/CredentialFields';
import {AppButton, AppDialog, AppText, Notice, useSnackbar} from '../shared';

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
    <AppDialog
      title="Link an e-mail"
      onDismiss={onClose}
      isDismissable={!form.formState.isDirty}
      actions={
        <>
          <AppButton variant="text" label="Cancel" onPress={onClose} />
          <AppButton
            label="Link e-mail"
            isLoading={linkEmail.isPending}
            onPress={submitForm}
          />
        </>
      }>
      <AppText variant="secondary" color="onSurfaceVariant">
        Choose a password, and you can open your collection on any phone.
      </AppText>
      <CredentialFields form={form} isNewPassword onSubmit={submitForm} />
      {linkEmail.error && (
        <Notice tone="error" message={getErrorMessage(linkEmail.error)} />
      )}
    </AppDialog>
  );
}
