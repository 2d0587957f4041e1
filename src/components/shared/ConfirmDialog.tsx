import type {ReactElement} from 'react';
import {AppButton} from './AppButton';
import {AppDialog} from './AppDialog';
import {AppText} from './AppText';
import {Notice} from './Notice';
import type {PressHandler} from './useSinglePress';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the last confirmation failed. */
  errorMessage?: string | null;
  onConfirm: PressHandler;
  onCancel: () => void;
}

/** Asks for confirmation while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <AppButton variant="text" label={cancelLabel} onPress={onCancel} />
          <AppButton
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </>
      }>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
    </AppDialog>
  );
}
