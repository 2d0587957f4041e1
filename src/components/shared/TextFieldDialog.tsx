import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import type {TextInputProps} from 'react-native-paper';
import {z} from 'zod';
import {getErrorMessage} from '../../services/api/errors';
import {FormDialog} from './FormDialog';
import {FormTextField} from './FormTextField';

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

/** Edits one value. */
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

  return (
    <FormDialog
      title={title}
      submitLabel={confirmLabel}
      hasTypedText={isDirty}
      isSubmitting={isSubmitting}
      errorMessage={errors.root?.message}
      onSubmit={saveText}
      onCancel={onClose}>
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
    </FormDialog>
  );
}
