import type {Credentials} from '@mintgauge/core';
import {useState, type ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {TextInput} from 'react-native-paper';
import {MIN_TOUCH_TARGET} from '../../theme';
import {FormTextField} from '../shared';

export const EMPTY_CREDENTIALS: Credentials = {email: '', password: ''};

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  isNewPassword: boolean;
  onSubmit: () => void;
}

export function CredentialFields({
  form,
  isNewPassword,
  onSubmit,
}: CredentialFieldsProps): ReactElement {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry={!isPasswordVisible}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
        right={
          <TextInput.Icon
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={
              isPasswordVisible ? 'Hide password' : 'Show password'
            }
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.visibilityButton}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  visibilityButton: {width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET},
});
