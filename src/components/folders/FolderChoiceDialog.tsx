import {zodResolver} from '@hookform/resolvers/zod';
import {folderInputSchema, type FolderInput} from '@mintgauge/core';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {useCreateFolder, useFolders} from '../../hooks/useFolders';
import {getErrorMessage} from '../../services/api/errors';
import {FormDialog, FormTextField, RadioRow} from '../shared';

/** The choice "New folder". Folder ids are UUIDs, so none equals it. */
const NEW_FOLDER_CHOICE = 'new';

interface FolderChoiceDialogProps {
  title: string;
  confirmLabel: string;
  initialFolderId?: string | null;
  /** The state of the caller's mutation that `onConfirm` starts. */
  isSaving: boolean;
  saveError: Error | null;
  onConfirm: (folderId: string | null) => void;
  onCancel: () => void;
}

/** Chooses an existing folder, no folder, or a new one, which it creates before calling `onConfirm`. */
export function FolderChoiceDialog({
  title,
  confirmLabel,
  initialFolderId = null,
  isSaving,
  saveError,
  onConfirm,
  onCancel,
}: FolderChoiceDialogProps): ReactElement {
  const {data: folders = []} = useFolders();
  const createFolder = useCreateFolder();
  const [choice, setChoice] = useState(initialFolderId);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(folderInputSchema),
    defaultValues: {name: ''},
  });
  const isPending = isSaving || createFolder.isPending;
  const error =
    saveError ?? (choice === NEW_FOLDER_CHOICE ? createFolder.error : null);

  const confirmNewFolder = (input: FolderInput): void =>
    createFolder.mutate(input, {
      onSuccess: ({id}) => {
        // Selecting the folder keeps a retry after a failed save from creating it again.
        setChoice(id);
        onConfirm(id);
      },
    });
  const confirmChoice = async (): Promise<void> => {
    if (!isPending) {
      await (choice === NEW_FOLDER_CHOICE
        ? handleSubmit(confirmNewFolder)()
        : onConfirm(choice));
    }
  };
  const renderChoice = (id: string | null, name: string): ReactElement => (
    <RadioRow
      key={id}
      title={name}
      isSelected={id === choice}
      onSelect={() => setChoice(id)}
    />
  );

  return (
    <FormDialog
      title={title}
      submitLabel={confirmLabel}
      hasTypedText={formState.isDirty && choice === NEW_FOLDER_CHOICE}
      isSubmitting={isPending}
      errorMessage={error && getErrorMessage(error)}
      onSubmit={confirmChoice}
      onCancel={onCancel}>
      <View role="radiogroup" aria-label="Folder">
        {/* First, so that its field stays above the keyboard however many folders there are. */}
        {renderChoice(NEW_FOLDER_CHOICE, 'New folder')}
        {choice === NEW_FOLDER_CHOICE && (
          <FormTextField
            control={control}
            name="name"
            label="Folder name"
            autoFocus
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={confirmChoice}
          />
        )}
        {renderChoice(null, 'No folder')}
        {folders.map(({id, name}) => renderChoice(id, name))}
      </View>
    </FormDialog>
  );
}
