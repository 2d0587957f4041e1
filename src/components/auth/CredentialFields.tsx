import {type Credentials, MIN_PASSWORD_LENGTH} from '@mintgauge/core';
import {useState, type ReactElement} from 'react';
import type {
  Control,
  FieldPath,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {TextInput} from 'react-native-paper';
import {MIN_TOUCH_TARGET} from '../../theme';
import {FormTextField} from '../shared';

export const EMPTY_CREDENTIALS: Credentials = {email: '', password: ''};

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface PasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  isNewPassword: boolean;
  onSubmit: () => void;
}

export function PasswordField<Values extends FieldValues>({
  isNewPassword,
  onSubmit,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...fieldProps}
      hint={
        isNewPassword ? `${MIN_PASSWORD_LENGTH} characters or more` : undefined
      }
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      right={
        <TextInput.Icon
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.visibilityButton}
        />
      }
    />
  );
}

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  isNewPassword: boolean;
  onSubmit: () => void;
}

export function CredentialFields({
  form,
  ...passwordProps
}: CredentialFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="E-mail"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        {...passwordProps}
        control={form.control}
        name="password"
        label="Password"
      />
    </>
  );
}

const styles = StyleSheet.create({
  visibilityButton: {width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET},
});
