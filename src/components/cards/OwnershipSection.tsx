import {type Card, type CardPatch, editableCardSchema} from '@mintgauge/core';
import {type ReactElement, useState} from 'react';
import {Divider} from 'react-native-paper';
import {z} from 'zod';
import {useUpdateCard} from '../../hooks/useCard';
import {useFolders} from '../../hooks/useFolders';
import {formatCount, formatDate} from '../../utils/formatters';
import {SaveCardsDialog} from '../folders/SaveCardsDialog';
import {AppText, Section, SettingsRow, TextFieldDialog} from '../shared';

const quantityTextSchema = z
  .string()
  .transform(Number)
  .pipe(editableCardSchema.shape.quantity);

/** The owner's record of a saved card. Each row opens its editor. */
export function OwnershipSection({card}: {card: Card}): ReactElement {
  const folder = useFolders().data?.find(({id}) => id === card.folderId);
  const updateCard = useUpdateCard();
  const [editedField, setEditedField] = useState<
    'folder' | 'quantity' | 'notes' | null
  >(null);
  const closeDialog = (): void => setEditedField(null);
  const savePatch = (patch: CardPatch): Promise<Card> =>
    updateCard.mutateAsync({cardId: card.id, patch});

  return (
    <Section
      title="Your copy"
      isPadded={false}
      accessory={
        <AppText variant="caption" color="onSurfaceVariant">
          Added {formatDate(card.savedAt ?? card.createdAt)}
        </AppText>
      }>
      <SettingsRow
        icon="folder-outline"
        title="Folder"
        subtitle={folder?.name ?? 'No folder'}
        onPress={() => setEditedField('folder')}
      />
      <Divider />
      <SettingsRow
        icon="card-multiple-outline"
        title="Quantity"
        subtitle={formatCount(card.quantity, 'copy', 'copies')}
        onPress={() => setEditedField('quantity')}
      />
      <Divider />
      <SettingsRow
        icon="note-text-outline"
        title="Notes"
        subtitle={card.notes || 'Add a note'}
        onPress={() => setEditedField('notes')}
      />
      {editedField === 'folder' && (
        <SaveCardsDialog
          action="move"
          cardIds={[card.id]}
          initialFolderId={card.folderId}
          onClose={closeDialog}
        />
      )}
      {editedField === 'quantity' && (
        <TextFieldDialog
          title="Edit quantity"
          label="Quantity"
          initialText={String(card.quantity)}
          schema={quantityTextSchema}
          inputProps={{inputMode: 'numeric', selectTextOnFocus: true}}
          onSave={quantity => savePatch({quantity})}
          onClose={closeDialog}
        />
      )}
      {editedField === 'notes' && (
        <TextFieldDialog
          title="Edit notes"
          label="Notes"
          initialText={card.notes}
          schema={editableCardSchema.shape.notes}
          inputProps={{multiline: true, numberOfLines: 6}}
          onSave={notes => savePatch({notes})}
          onClose={closeDialog}
        />
      )}
    </Section>
  );
}
