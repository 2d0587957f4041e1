import type {ReactElement} from 'react';
import {useSaveCard} from '../../hooks/useCard';
import {FolderChoiceDialog} from '../folders/FolderChoiceDialog';
import {useSnackbar} from '../shared';

interface SaveCardDialogProps {
  cardId: string;
  onSaved: () => void;
  onClose: () => void;
}

export function SaveCardDialog({
  cardId,
  onSaved,
  onClose,
}: SaveCardDialogProps): ReactElement {
  const saveCard = useSaveCard();
  const showSnackbar = useSnackbar();
  const handleSuccess = (): void => {
    showSnackbar('Saved to your collection');
    onClose();
    onSaved();
  };
  return (
    <FolderChoiceDialog
      title="Save to collection"
      confirmLabel="Save"
      isSaving={saveCard.isPending}
      saveError={saveCard.error}
      onConfirm={folderId =>
        saveCard.mutate({cardId, folderId}, {onSuccess: handleSuccess})
      }
      onCancel={onClose}
    />
  );
}
