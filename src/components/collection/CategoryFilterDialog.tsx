import {type Category, CATEGORY_LABELS, categorySchema} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useGroupTotals} from '../../hooks/useCollection';
import {AppButton, AppDialog, RadioRow} from '../shared';
import {formatTotals} from './formatTotals';

interface CategoryFilterDialogProps {
  selectedCategory: Category | undefined;
  onSelect: (category: Category | undefined) => void;
  onClose: () => void;
}

/** Lists the categories that the collection has, with their totals. */
export function CategoryFilterDialog({
  selectedCategory,
  onSelect,
  onClose,
}: CategoryFilterDialogProps): ReactElement {
  const {data: totalsByCategory} = useGroupTotals('category');
  const categories = categorySchema.options.filter(
    category =>
      totalsByCategory?.has(category) || category === selectedCategory,
  );
  return (
    <AppDialog
      title="Category"
      onDismiss={onClose}
      actions={<AppButton variant="text" label="Close" onPress={onClose} />}>
      <View role="radiogroup" aria-label="Category">
        <RadioRow
          title="All categories"
          isSelected={selectedCategory === undefined}
          onSelect={() => onSelect(undefined)}
        />
        {categories.map(category => (
          <RadioRow
            key={category}
            title={CATEGORY_LABELS[category]}
            subtitle={formatTotals(totalsByCategory?.get(category))}
            isSelected={category === selectedCategory}
            onSelect={() => onSelect(category)}
          />
        ))}
      </View>
    </AppDialog>
  );
}
