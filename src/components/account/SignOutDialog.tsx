import type {ReactElement} from 'react';
import {useJobs} from '../../hooks/useJobs';
import {useSession, useSignOut} from '../../hooks/useSession';
import {formatCount} from '../../utils/formatters';
import {MutationConfirmDialog} from '../shared';

export function SignOutDialog({onClose}: {onClose: () => void}): ReactElement {
  const {user} = useSession();
  const signOut = useSignOut();
  const jobCount = useJobs().length;
  const accountWarning = user?.isAnonymous
    ? "This account has no e-mail, so you can't sign back in, and its cards will be lost. To keep them, link an e-mail first."
    : 'Your collection stays in your account.';
  const jobWarning =
    jobCount > 0
      ? ` ${formatCount(jobCount, 'unfinished scan')} will be discarded.`
      : '';
  return (
    <MutationConfirmDialog
      title="Sign out?"
      message={accountWarning + jobWarning}
      confirmLabel="Sign out"
      mutation={signOut}
      input={undefined}
      onClose={onClose}
    />
  );
}
