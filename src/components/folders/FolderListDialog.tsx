import {type Folder, folderInputSchema} from '@mintgauge/core';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useGroupTotals} from '../../hooks/useCollection';
import {
  useCreateFolder,
  useDeleteFolder,
  useFolders,
  useRenameFolder,
} from '../../hooks/useFolders';
import type {CollectionFilter} from '../../services/replica/collectionQuery';
import {SPACING} from '../../theme';
import {formatTotals} from '../collection/formatTotals';
import {
  AppButton,
  AppDialog,
  AppIconButton,
  MutationConfirmDialog,
  RadioRow,
  TextFieldDialog,
} from '../shared';

type FolderChoice = CollectionFilter['folderId'];
type FolderEdit =
  {action: 'create'} | {action: 'rename' | 'delete'; folder: Folder};

function FolderEditDialog({
  edit,
  onClose,
}: {
  edit: FolderEdit;
  onClose: () => void;
}): ReactElement {
  const createFolder = useCreateFolder();
  const renameFolder = useRenameFolder();
  const deleteFolder = useDeleteFolder();
  const nameProps = {
    label: 'Folder name',
    schema: folderInputSchema.shape.name,
    inputProps: {autoCapitalize: 'words'},
    onClose,
  } as const;
  switch (edit.action) {
    case 'create':
      return (
        <TextFieldDialog
          {...nameProps}
          title="New folder"
          confirmLabel="Create"
          initialText=""
          onSave={name => createFolder.mutateAsync({name})}
        />
      );
    case 'rename':
      return (
        <TextFieldDialog
          {...nameProps}
          title="Rename folder"
          initialText={edit.folder.name}
          onSave={name =>
            renameFolder.mutateAsync({folderId: edit.folder.id, name})
          }
        />
      );
    case 'delete':
      return (
        <MutationConfirmDialog
          title={`Delete “${edit.folder.name}”?`}
          message="Its cards stay in your collection."
          confirmLabel="Delete folder"
          mutation={deleteFolder}
          input={edit.folder.id}
          onClose={onClose}
        />
      );
  }
}

interface FolderListDialogProps {
  selectedId: FolderChoice;
  onSelect: (folderId: FolderChoice) => void;
  onClose: () => void;
}

/** Lists the folders with their totals. It chooses the folder filter, and creates, renames and deletes folders. */
export function FolderListDialog({
  selectedId,
  onSelect,
  onClose,
}: FolderListDialogProps): ReactElement {
  const {data: folders = []} = useFolders();
  const {data: totalsById} = useGroupTotals('folder_id');
  const [edit, setEdit] = useState<FolderEdit | null>(null);
  if (edit) {
    return <FolderEditDialog edit={edit} onClose={() => setEdit(null)} />;
  }

  const renderChoice = (
    folderId: FolderChoice,
    title: string,
  ): ReactElement => (
    <RadioRow
      title={title}
      subtitle={
        folderId === undefined
          ? undefined
          : totalsById
            ? formatTotals(totalsById.get(folderId))
            : '…'
      }
      isSelected={folderId === selectedId}
      onSelect={() => onSelect(folderId)}
    />
  );
  return (
    <AppDialog
      title="Folders"
      onDismiss={onClose}
      actions={
        <>
          <AppButton variant="text" label="Close" onPress={onClose} />
          <AppButton
            variant="secondary"
            icon="folder-plus-outline"
            label="New folder"
            onPress={() => setEdit({action: 'create'})}
          />
        </>
      }>
      <View role="radiogroup" aria-label="Folder">
        {renderChoice(undefined, 'All folders')}
        {folders.map(folder => (
          <View key={folder.id} style={styles.row}>
            <View style={styles.choice}>
              {renderChoice(folder.id, folder.name)}
            </View>
            <AppIconButton
              icon="pencil-outline"
              color="onSurfaceVariant"
              label={`Rename ${folder.name}`}
              onPress={() => setEdit({action: 'rename', folder})}
            />
            <AppIconButton
              icon="trash-can-outline"
              color="onSurfaceVariant"
              label={`Delete ${folder.name}`}
              onPress={() => setEdit({action: 'delete', folder})}
            />
          </View>
        ))}
        {renderChoice(null, 'No folder')}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md},
  choice: {flex: 1},
});
