import {CATEGORY_LABELS} from '@mintgauge/core';
import {type ReactElement, useEffect, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useFolders} from '../../hooks/useFolders';
import type {CollectionFilter} from '../../services/replica/collectionQuery';
import {SPACING} from '../../theme';
import {FolderListDialog} from '../folders/FolderListDialog';
import {AppChip, SearchField} from '../shared';
import {CategoryFilterDialog} from './CategoryFilterDialog';

interface FilterBarProps {
  filter: CollectionFilter;
  onChange: (filter: CollectionFilter) => void;
}

/** The search field and the folder, category and graded filters. */
export function FilterBar({filter, onChange}: FilterBarProps): ReactElement {
  const {data: folders} = useFolders();
  const [openDialog, setOpenDialog] = useState<'folder' | 'category' | null>(
    null,
  );
  const closeDialog = (): void => setOpenDialog(null);
  const changeFilter = (changes: CollectionFilter): void => {
    closeDialog();
    onChange({...filter, ...changes});
  };
  const {folderId, category} = filter;
  const folder = folders?.find(({id}) => id === folderId);

  const isFolderDeleted = Boolean(folderId && folders && !folder);
  useEffect(() => {
    if (isFolderDeleted) {
      onChange({...filter, folderId: undefined});
    }
  }, [isFolderDeleted, filter, onChange]);

  return (
    <View style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          label="Search cards"
          placeholder="Name, set, year or notes"
          text={filter.searchText ?? ''}
          onChange={text => changeFilter({searchText: text || undefined})}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}>
        <AppChip
          role="button"
          label={folderId === null ? 'No folder' : (folder?.name ?? 'Folders')}
          isSelected={folderId !== undefined}
          onPress={() => setOpenDialog('folder')}
        />
        <AppChip
          role="button"
          label={category ? CATEGORY_LABELS[category] : 'Category'}
          isSelected={category !== undefined}
          onPress={() => setOpenDialog('category')}
        />
        {[true, false].map(isGraded => (
          <AppChip
            key={String(isGraded)}
            role="checkbox"
            label={isGraded ? 'Graded' : 'Ungraded'}
            isSelected={filter.isGraded === isGraded}
            onPress={() =>
              changeFilter({
                isGraded: filter.isGraded === isGraded ? undefined : isGraded,
              })
            }
          />
        ))}
      </ScrollView>
      {openDialog === 'folder' && (
        <FolderListDialog
          selectedId={folderId}
          onSelect={selectedId => changeFilter({folderId: selectedId})}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'category' && (
        <CategoryFilterDialog
          selectedCategory={category}
          onSelect={selectedCategory =>
            changeFilter({category: selectedCategory})
          }
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {gap: SPACING.xs, paddingTop: SPACING.md},
  search: {paddingHorizontal: SPACING.lg},
  chips: {gap: 6, paddingHorizontal: SPACING.lg},
});
