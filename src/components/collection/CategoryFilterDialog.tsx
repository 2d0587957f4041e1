import {type Category, CATEGORY_LABELS, categorySchema} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {useGroupTotals} from '../../hooks/useCollection';
import {ChoiceDialog} from '../shared';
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
    <ChoiceDialog
      title="Category"
      options={[
        {value: undefined, title: 'All categories'},
        ...categories.map(category => ({
          value: category,
          title: CATEGORY_LABELS[category],
          subtitle: formatTotals(totalsByCategory?.get(category)),
        })),
      ]}
      selectedValue={selectedCategory}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
