import {zodResolver} from '@hookform/resolvers/zod';
import {supportRequestSchema} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {EMAIL_INPUT_PROPS} from '../../components/auth/CredentialFields';
import {
  AppButton,
  EmptyState,
  FormTextField,
  Notice,
  Panel,
  Screen,
  ScreenHeader,
  SettingsRow,
  UnsavedChangesGuard,
} from '../../components/shared';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useUser} from '../../hooks/useSession';
import {useFileTicket} from '../../hooks/useSupport';
import type {StackScreenProps} from '../../navigation/routes';
import {getErrorMessage} from '../../services/api/errors';
import {SUPPORT_TIER_LABELS} from '../../utils/plans';

export function SupportScreen({
  navigation,
}: StackScreenProps<'Support'>): ReactElement {
  const {email} = useUser();
  const {data: entitlement} = useEntitlement();
  const {mutate, isPending, data: ticket, error} = useFileTicket();
  const form = useForm({
    resolver: zodResolver(supportRequestSchema),
    defaultValues: {subject: '', message: '', replyEmail: ''},
  });
  const submitForm = form.handleSubmit(request => {
    if (!isPending) {
      mutate(request);
    }
  });
  const goBack = (): void => navigation.goBack();
  const header = <ScreenHeader title="Support" onBack={goBack} />;

  if (ticket) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="email-check-outline"
          tone="success"
          title="Message sent"
          message={
            ticket.replyEmail
              ? `We'll reply to ${ticket.replyEmail}.`
              : "We'll read it, but can't reply without an e-mail address."
          }>
          <AppButton label="Done" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          <AppButton
            label="Send message"
            isLoading={isPending}
            onPress={submitForm}
          />
        </>
      }>
      {entitlement && (
        <Panel isPadded={false}>
          <SettingsRow
            icon="lifebuoy"
            title={SUPPORT_TIER_LABELS[entitlement.plan]}
            subtitle={email ? `We reply to ${email}` : 'We reply by e-mail'}
          />
        </Panel>
      )}
      <Panel>
        <FormTextField
          control={form.control}
          name="subject"
          label="Subject"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('message')}
        />
        <FormTextField
          control={form.control}
          name="message"
          label="Message"
          multiline
          contentStyle={styles.message}
        />
        {!email && (
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={form.control}
            name="replyEmail"
            label="Your e-mail (optional)"
            hint="Used only to answer this message"
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
        )}
      </Panel>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({message: {minHeight: 160}});
