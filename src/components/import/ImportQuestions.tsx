import {
  CATEGORY_LABELS,
  categorySchema,
  dateOrderSchema,
  type ImportOptions,
  type ImportResult,
} from '@mintgauge/core';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {formatCount} from '../../utils/formatters';
import {AppText, ChoiceDialog, RadioRow, Section, SettingsRow} from '../shared';

const DATE_ORDER_LABELS = {
  month_first: 'Month, then day',
  day_first: 'Day, then month',
};

interface QuestionProps {
  preview: ImportResult;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

function CategoryQuestion({
  preview,
  options,
  onChange,
}: QuestionProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedCategory = options.category ?? preview.defaultCategory;
  return (
    <Section title="Which category?" isPadded={false}>
      <SettingsRow
        icon="shape-outline"
        title={CATEGORY_LABELS[selectedCategory]}
        subtitle={`For ${formatCount(preview.uncategorizedCount, 'card')} with none in the file`}
        accessory={
          <AppText variant="strong" color="primary">
            Change
          </AppText>
        }
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceDialog
          title="Category"
          options={categorySchema.options.map(value => ({
            value,
            title: CATEGORY_LABELS[value],
          }))}
          selectedValue={selectedCategory}
          onSelect={category => onChange({...options, category})}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}

function DateOrderQuestion({
  preview,
  options,
  onChange,
}: QuestionProps): ReactElement {
  return (
    <Section title="Which date order?">
      <AppText variant="secondary" color="onSurfaceVariant">
        A date such as {preview.ambiguousDate} can be read in two ways.
      </AppText>
      <View role="radiogroup" aria-label="Date order">
        {dateOrderSchema.options.map(dateOrder => (
          <RadioRow
            key={dateOrder}
            title={DATE_ORDER_LABELS[dateOrder]}
            isSelected={dateOrder === options.dateOrder}
            onSelect={() => onChange({...options, dateOrder})}
          />
        ))}
      </View>
    </Section>
  );
}

/** Asks for what the file does not show. */
export function ImportQuestions(props: QuestionProps): ReactElement {
  const {importedCount, uncategorizedCount, ambiguousDate} = props.preview;
  return (
    <>
      {uncategorizedCount > 0 && <CategoryQuestion {...props} />}
      {importedCount > 0 && ambiguousDate !== null && (
        <DateOrderQuestion {...props} />
      )}
    </>
  );
}
