import {useState, type ReactElement, type ReactNode} from 'react';
import {AppButton} from './AppButton';
import {AppDialog} from './AppDialog';
import {ConfirmDialog} from './ConfirmDialog';
import {Notice} from './Notice';
import {DISCARD_CHANGES_TEXTS} from './UnsavedChangesGuard';
import type {PressHandler} from './useSinglePress';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  /** True makes every way of cancelling ask first. */
  hasTypedText: boolean;
  isSubmitting: boolean;
  /** Why the last submission failed. */
  errorMessage?: string | null;
  onSubmit: PressHandler;
  onCancel: () => void;
  /** The fields. They unmount during the question, so the caller holds their values. */
  children: ReactNode;
}

export function FormDialog({
  title,
  submitLabel,
  hasTypedText,
  isSubmitting,
  errorMessage,
  onSubmit,
  onCancel,
  children,
}: FormDialogProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestCancel = (): void =>
    hasTypedText ? setIsConfirmingDiscard(true) : onCancel();

  return isConfirmingDiscard ? (
    <ConfirmDialog
      {...DISCARD_CHANGES_TEXTS}
      isDestructive
      onConfirm={onCancel}
      onCancel={() => setIsConfirmingDiscard(false)}
    />
  ) : (
    <AppDialog
      title={title}
      onDismiss={requestCancel}
      actions={
        <>
          <AppButton variant="text" label="Cancel" onPress={requestCancel} />
          <AppButton
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </>
      }>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      {children}
    </AppDialog>
  );
}
