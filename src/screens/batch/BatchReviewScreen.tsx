import {type ReactElement, useState} from 'react';
import {BatchReviewList} from '../../components/batch/BatchReviewList';
import {SaveCardsDialog} from '../../components/folders/SaveCardsDialog';
import {
  AppButton,
  AppIconButton,
  ButtonRow,
  EmptyState,
  MutationConfirmDialog,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../components/shared';
import {useBatch, useDiscardBatch} from '../../hooks/useScans';
import type {StackScreenProps} from '../../navigation/routes';
import type {Batch} from '../../services/jobs/groupScans';
import {formatCount} from '../../utils/formatters';

export function BatchReviewScreen({
  navigation,
  route,
}: StackScreenProps<'BatchReview'>): ReactElement {
  const batch = useBatch(route.params.batchId);
  const discardBatch = useDiscardBatch();
  // A dialog acts on the batch as the user saw it, not on cards that finish while the dialog is open.
  const [dialog, setDialog] = useState<{
    action: 'save' | 'discard';
    batch: Batch;
  } | null>(null);
  const closeDialog = (): void => setDialog(null);
  const openCollection = (): void =>
    navigation.popTo('Tabs', {screen: 'Collection'});

  // The dialogs are outside Screen, whose children remount when the batch becomes empty.
  return (
    <>
      <Screen
        isScrollable={batch === null}
        header={
          <>
            <ScreenHeader
              title="Review batch"
              onBack={navigation.goBack}
              actions={
                batch && (
                  <AppIconButton
                    icon="trash-can-outline"
                    label="Discard batch"
                    onPress={() => setDialog({action: 'discard', batch})}
                  />
                )
              }
            />
            <OfflineBanner />
          </>
        }
        footer={
          batch && (
            <ButtonRow
              secondary={
                <AppButton
                  variant="secondary"
                  label="Scan more"
                  onPress={() =>
                    navigation.navigate('BatchCapture', batch.settings)
                  }
                />
              }
              primary={
                <AppButton
                  label={`Save ${formatCount(batch.cards.length, 'card')}`}
                  isDisabled={batch.cards.length === 0}
                  onPress={() => setDialog({action: 'save', batch})}
                />
              }
            />
          )
        }>
        {batch ? (
          <BatchReviewList batch={batch} />
        ) : (
          <EmptyState
            icon="check-all"
            tone="success"
            title="All done"
            message="Every card in this batch is saved or discarded.">
            <AppButton label="Open your collection" onPress={openCollection} />
          </EmptyState>
        )}
      </Screen>
      {dialog?.action === 'save' && (
        <SaveCardsDialog
          action="save"
          cardIds={dialog.batch.cards.map(card => card.id)}
          onSaved={dialog.batch.jobs.length === 0 ? openCollection : undefined}
          onClose={closeDialog}
        />
      )}
      {dialog?.action === 'discard' && (
        <MutationConfirmDialog
          title={`Discard ${formatCount(dialog.batch.scans.length, 'scan')}?`}
          message="Their photos and results will be deleted. Credits already used are not returned."
          confirmLabel="Discard"
          mutation={discardBatch}
          input={dialog.batch}
          onSuccess={navigation.goBack}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
