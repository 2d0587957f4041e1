import type {ReactElement} from 'react';
import {useSaveCards} from '../../hooks/useCard';
import {formatCount} from '../../utils/formatters';
import {useSnackbar} from '../shared';
import {FolderChoiceDialog} from './FolderChoiceDialog';

const ACTION_VERBS = {
  save: {present: 'Save', past: 'Saved', suffix: ' to your collection'},
  move: {present: 'Move', past: 'Moved', suffix: ''},
};

interface SaveCardsDialogProps {
  /** "save" for recent scans and "move" for cards of the collection. Only the wording differs. */
  action: keyof typeof ACTION_VERBS;
  cardIds: string[];
  initialFolderId?: string | null;
  onSaved?: () => void;
  onClose: () => void;
}

/** Puts any number of cards in a folder that the user chooses. */
export function SaveCardsDialog({
  action,
  cardIds,
  initialFolderId,
  onSaved,
  onClose,
}: SaveCardsDialogProps): ReactElement {
  const saveCards = useSaveCards();
  const showSnackbar = useSnackbar();
  const verbs = ACTION_VERBS[action];
  // `cardIds` shrinks as the saved cards leave the caller's list.
  const cardCount = (
    saveCards.isPending ? saveCards.variables.cardIds : cardIds
  ).length;
  const countText =
    cardCount === 1 ? 'this card' : formatCount(cardCount, 'card');
  const handleSuccess = (): void => {
    showSnackbar(`${verbs.past} ${countText}${verbs.suffix}`);
    onClose();
    onSaved?.();
  };
  return (
    <FolderChoiceDialog
      title={`${verbs.present} ${countText}`}
      confirmLabel={verbs.present}
      initialFolderId={initialFolderId}
      isSaving={saveCards.isPending}
      saveError={saveCards.error}
      onConfirm={folderId =>
        saveCards.mutate({cardIds, folderId}, {onSuccess: handleSuccess})
      }
      onCancel={onClose}
    />
  );
}
