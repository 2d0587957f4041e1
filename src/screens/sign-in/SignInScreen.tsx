import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GradedCardIllustration} from '../../components/auth/GradedCardIllustration';
import {SignInForm} from '../../components/auth/SignInForm';
import {
  AppButton,
  AppText,
  GradientHeader,
  Notice,
  Screen,
  Wordmark,
} from '../../components/shared';
import {useSession, useSignInAnonymously} from '../../hooks/useSession';
import {getErrorMessage} from '../../services/api/errors';
import {MAX_DIALOG_WIDTH, SPACING} from '../../theme';

export function SignInScreen(): ReactElement {
  const {hasExpired} = useSession();
  const signInAnonymously = useSignInAnonymously();
  return (
    <Screen
      header={
        <GradientHeader>
          <Wordmark />
        </GradientHeader>
      }>
      <View style={styles.column}>
        <View style={styles.introduction}>
          <GradedCardIllustration />
          <AppText role="heading" variant="value" align="center">
            Know your cards
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            Photograph a trading card to get its name, condition and value in
            seconds.
          </AppText>
        </View>
        {hasExpired && (
          <Notice
            tone="warning"
            message="You've been signed out. Sign in again to get back to your collection."
          />
        )}
        <AppButton
          label="Start without an account"
          isLoading={signInAnonymously.isPending}
          onPress={() => signInAnonymously.mutate()}
        />
        {signInAnonymously.error && (
          <Notice
            tone="error"
            message={getErrorMessage(signInAnonymously.error)}
          />
        )}
        <AppText variant="secondary" color="onSurfaceVariant" align="center">
          or use your e-mail
        </AppText>
        <SignInForm />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    margin: 'auto',
    gap: SPACING.md,
  },
  introduction: {
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
});
