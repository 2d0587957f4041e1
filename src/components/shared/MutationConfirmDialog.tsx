import type {UseMutationResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {getErrorMessage} from '../../services/api/errors';
import {ConfirmDialog} from './ConfirmDialog';

interface MutationConfirmDialogProps<Input, Output> {
  title: string;
  message: string;
  confirmLabel: string;
  mutation: UseMutationResult<Output, Error, Input>;
  input: Input;
  onSuccess?: () => void;
  onClose: () => void;
}

/** Confirms a destructive mutation and runs it. The dialog stays open to show progress and a failure. */
export function MutationConfirmDialog<Input, Output>({
  mutation,
  input,
  onSuccess,
  onClose,
  ...textProps
}: MutationConfirmDialogProps<Input, Output>): ReactElement {
  return (
    <ConfirmDialog
      {...textProps}
      isDestructive
      isLoading={mutation.isPending}
      errorMessage={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() =>
        mutation.mutate(input, {
          onSuccess: () => {
            onClose();
            onSuccess?.();
          },
        })
      }
      onCancel={() => {
        if (mutation.isError) {
          mutation.reset();
        }
        onClose();
      }}
    />
  );
}
