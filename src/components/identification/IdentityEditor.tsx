import {zodResolver} from '@hookform/resolvers/zod';
import type {Card} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useUpdateCard} from '../../hooks/useCard';
import {getErrorMessage} from '../../services/api/errors';
import {
  AppButton,
  AppText,
  Notice,
  Screen,
  ScreenHeader,
  UnsavedChangesGuard,
} from '../shared';
import {CatalogSearch} from './CatalogSearch';
import {
  applyCatalogEntry,
  convertCardToInputs,
  identityFormSchema,
} from './identityForm';
import {IdentityFormFields} from './IdentityFormFields';

export const IDENTITY_EDITOR_TITLE = 'Edit identification';

interface IdentityEditorProps {
  card: Card;
  onClose: () => void;
}

export function IdentityEditor({
  card,
  onClose,
}: IdentityEditorProps): ReactElement {
  const updateCard = useUpdateCard();
  const {control, formState, getValues, handleSubmit, reset} = useForm({
    resolver: zodResolver(identityFormSchema),
    defaultValues: convertCardToInputs(card),
  });
  return (
    <Screen
      header={<ScreenHeader title={IDENTITY_EDITOR_TITLE} onBack={onClose} />}
      footer={
        <>
          {updateCard.error ? (
            <Notice tone="error" message={getErrorMessage(updateCard.error)} />
          ) : (
            <AppText variant="caption" color="onSurfaceVariant" align="center">
              A correction updates the price and uses no credit.
            </AppText>
          )}
          <AppButton
            label="Save changes"
            isLoading={updateCard.isPending}
            onPress={handleSubmit(patch =>
              updateCard.mutate({cardId: card.id, patch}),
            )}
          />
        </>
      }>
      <CatalogSearch
        onSelect={entry =>
          reset(applyCatalogEntry(getValues(), entry), {
            keepDefaultValues: true,
          })
        }
      />
      <IdentityFormFields control={control} />
      <UnsavedChangesGuard
        hasChanges={formState.isDirty}
        isSaved={updateCard.isSuccess}
      />
    </Screen>
  );
}
