import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {View} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {AppText} from './AppText';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}

/** A labelled text input bound to a string field of a react-hook-form form, with its error below it. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
  ...inputProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const {
    field,
    fieldState: {error},
  } = useController({control, name});
  const helperText = error?.message ?? hint;
  return (
    <View style={styles.field}>
      <TextInput
        {...inputProps}
        ref={field.ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={error !== undefined}
        outlineStyle={styles.outline}
        style={[styles.input, style]}
      />
      {helperText ? (
        <AppText
          variant="caption"
          color={error ? 'error' : 'onSurfaceVariant'}
          role={error ? 'alert' : undefined}
          style={styles.helperText}>
          {helperText}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  field: {gap: SPACING.xs},
  input: {backgroundColor: colors.surface},
  outline: {borderRadius: RADII.control},
  helperText: {paddingHorizontal: SPACING.xs},
}));
