import type {AnalysisKind} from '@mintgauge/core';
import {uniq} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PairedPhotos} from '../../hooks/batch/pairPhotos';
import {SPACING} from '../../theme';
import {formatCount} from '../../utils/formatters';
import {CARD_SIDES, SIDE_LABELS} from '../../utils/sides';
import {AppButton, AppDialog, AppText, CardThumbnail, Notice} from '../shared';

function CreditNotice({
  cardCount,
  availableCredits,
}: {
  cardCount: number;
  availableCredits: number | null;
}): ReactElement {
  const missingCount = cardCount - (availableCredits ?? cardCount);
  const balanceText =
    availableCredits === null ? '' : ` and you have ${availableCredits}`;
  const sentences = [
    `This needs ${formatCount(cardCount, 'credit')}${balanceText}.`,
    missingCount > 0 &&
      `Until you have more, ${formatCount(missingCount, 'card')} will wait.`,
  ];
  return (
    <Notice
      tone={missingCount > 0 ? 'warning' : 'primary'}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

interface PairPreviewDialogProps {
  pairs: PairedPhotos;
  kind: AnalysisKind;
  /** The credits that no queued grade will use; null when unknown. */
  availableCredits: number | null;
  onConfirm: (pairs: PairedPhotos, kind: AnalysisKind) => void;
  onCancel: () => void;
}

/** Shows the credits needed, and the first and last pair: one missing photo would misalign the last. */
export function PairPreviewDialog({
  pairs,
  kind,
  availableCredits,
  onConfirm,
  onCancel,
}: PairPreviewDialogProps): ReactElement {
  const [photoSets, setPhotoSets] = useState(pairs.photoSets);
  const confirmAs = (jobKind: AnalysisKind): void =>
    onConfirm({...pairs, photoSets}, jobKind);
  const verb = kind === 'grade' ? 'Grade' : 'Identify';
  return (
    <AppDialog
      title={`${verb} ${formatCount(photoSets.length, 'card')}?`}
      onDismiss={onCancel}
      isDismissable={false}
      actions={
        <>
          <AppButton variant="text" label="Cancel" onPress={onCancel} />

          <AppButton label={verb} onPress={() => confirmAs(kind)} />
        </>
      }>
      {kind === 'grade' && (
        <CreditNotice
          cardCount={photoSets.length}
          availableCredits={availableCredits}
        />
      )}
      {pairs.unpairedFront && (
        <Notice
          tone="warning"
          message="The last photo has no back. Check the pairs below; you can add that back next."
        />
      )}
      {pairs.errorMessage ? (
        <Notice tone="warning" message={pairs.errorMessage} />
      ) : null}
      <View style={styles.pairs}>
        {uniq([0, photoSets.length - 1]).map(cardIndex => (
          <View key={cardIndex} style={styles.column}>
            <AppText variant="strong">Card {cardIndex + 1}</AppText>
            <View style={styles.sides}>
              {CARD_SIDES.map((side, sideIndex) => (
                <View key={side} style={styles.column}>
                  <CardThumbnail
                    uri={photoSets[cardIndex][sideIndex].uri}
                    isCropped
                  />
                  <AppText variant="caption" color="onSurfaceVariant">
                    {SIDE_LABELS[side]}
                  </AppText>
                </View>
              ))}
            </View>
          </View>
        ))}
      </View>
      <AppButton
        variant="secondary"
        icon="swap-horizontal"
        label="Swap fronts and backs"
        onPress={() =>
          setPhotoSets(photoSets.map(([front, back]) => [back, front]))
        }
      />
      {kind === 'grade' && (
        <AppButton
          variant="text"
          label="Identify only, for free"
          onPress={() => confirmAs('identify')}
        />
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  pairs: {flexDirection: 'row', justifyContent: 'space-around'},
  column: {alignItems: 'center', gap: SPACING.xs},
  sides: {flexDirection: 'row', gap: SPACING.xs},
});
