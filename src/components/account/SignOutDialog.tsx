import type {ReactElement} from 'react';
import {useJobs} from '../../hooks/useJobs';
import {useSignOut, useUser} from '../../hooks/useSession';
import {getErrorMessage} from '../../services/api/errors';
import {formatCount} from '../../utils/formatters';
import {AppButton, AppDialog, AppText, Notice} from '../shared';

interface SignOutDialogProps {
  onLinkEmail: () => void;
  onClose: () => void;
}

export function SignOutDialog({
  onLinkEmail,
  onClose,
}: SignOutDialogProps): ReactElement {
  const {isAnonymous} = useUser();
  const signOut = useSignOut();
  const jobCount = useJobs().length;
  return (
    <AppDialog
      title="Sign out?"
      onDismiss={onClose}
      actions={
        <>
          <AppButton variant="text" label="Cancel" onPress={onClose} />
          <AppButton
            variant={isAnonymous ? 'dangerText' : 'danger'}
            label="Sign out"
            isLoading={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        </>
      }>
      <AppText color="onSurfaceVariant">
        {isAnonymous
          ? "This account has no e-mail, so you can't sign back in, and its cards will be lost."
          : 'Your collection stays in your account.'}
      </AppText>
      {jobCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(jobCount, 'unfinished scan')} will be discarded.`}
        />
      )}
      {isAnonymous && (
        <AppButton
          label="Link an e-mail first"
          icon="email-plus-outline"
          onPress={onLinkEmail}
        />
      )}
      {signOut.error && (
        <Notice tone="error" message={getErrorMessage(signOut.error)} />
      )}
    </AppDialog>
  );
}
