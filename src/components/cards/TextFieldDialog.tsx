import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import type {TextInputProps} from 'react-native-paper';
import {z} from 'zod';
import {getErrorMessage} from '../../services/api/errors';
import {
  AppButton,
  AppDialog,
  ConfirmDialog,
  FormTextField,
  Notice,
} from '../shared';

interface TextFieldDialogProps<Value> {
  title: string;
  label: string;
  initialText: string;
  /** Converts and validates the typed text. */
  schema: z.ZodType<Value, string>;
  confirmLabel?: string;
  inputProps?: Pick<
    TextInputProps,
    | 'autoCapitalize'
    | 'inputMode'
    | 'multiline'
    | 'numberOfLines'
    | 'selectTextOnFocus'
  >;
  /** A rejection is shown in the dialog, which keeps the text. */
  onSave: (value: Value) => Promise<unknown>;
  onClose: () => void;
}

/** Edits one value. It asks before discarding multi-line text. */
export function TextFieldDialog<Value>({
  title,
  label,
  initialText,
  schema,
  confirmLabel = 'Save',
  inputProps,
  onSave,
  onClose,
}: TextFieldDialogProps<Value>): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {control, handleSubmit, setError, formState} = useForm<
    {text: string},
    unknown,
    {text: Value}
  >({
    resolver: zodResolver(
      z.object({text: schema}) as z.ZodType<{text: Value}, {text: string}>,
    ),
    defaultValues: {text: initialText},
  });
  const {errors, isDirty, isSubmitting} = formState;
  const saveText = handleSubmit(({text}) =>
    onSave(text).then(onClose, error =>
      setError('root', {message: getErrorMessage(error)}),
    ),
  );
  const cancelEdit = (): void =>
    isDirty && inputProps?.multiline ? setIsConfirmingDiscard(true) : onClose();

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        title="Discard your changes?"
        message="What you typed hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <AppDialog
      title={title}
      onDismiss={cancelEdit}
      isDismissable={!isDirty}
      actions={
        <>
          <AppButton variant="text" label="Cancel" onPress={cancelEdit} />
          <AppButton
            label={confirmLabel}
            isLoading={isSubmitting}
            onPress={saveText}
          />
        </>
      }>
      <FormTextField
        {...inputProps}
        control={control}
        name="text"
        label={label}
        autoFocus
        onSubmitEditing={
          inputProps?.multiline || isSubmitting ? undefined : () => saveText()
        }
      />
      {errors.root?.message ? (
        <Notice tone="error" message={errors.root.message} />
      ) : null}
    </AppDialog>
  );
}
