import {CATEGORY_LABELS} from '@mintgauge/core';
import {type ReactElement, useEffect, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useFolders} from '../../hooks/useFolders';
import type {CollectionFilter} from '../../services/replica/collectionQuery';
import {SPACING} from '../../theme';
import {FolderListDialog} from '../folders/FolderListDialog';
import {SearchField} from '../shared';
import {CategoryFilterDialog} from './CategoryFilterDialog';
import {FilterChip} from './FilterChip';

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
          placeholder="Search name, set, year or notes"
          text={filter.searchText ?? ''}
          onChange={text => changeFilter({searchText: text || undefined})}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}>
        <FilterChip
          hasChoices
          label={folderId === null ? 'No folder' : (folder?.name ?? 'Folders')}
          isActive={folderId !== undefined}
          onPress={() => setOpenDialog('folder')}
        />
        <FilterChip
          hasChoices
          label={category ? CATEGORY_LABELS[category] : 'Category'}
          isActive={category !== undefined}
          onPress={() => setOpenDialog('category')}
        />
        {[true, false].map(isGraded => (
          <FilterChip
            key={String(isGraded)}
            label={isGraded ? 'Graded' : 'Ungraded'}
            isActive={filter.isGraded === isGraded}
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
