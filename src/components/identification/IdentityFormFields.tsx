import {
  type CardPatch,
  CATEGORY_LABELS,
  categorySchema,
  getSuggestedVariants,
  gradingCompanySchema,
  SUGGESTED_LANGUAGES,
} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {ChoiceChips, FormTextField, Section} from '../shared';
import {
  type IdentityFormValues,
  NO_SLAB,
  splitVariants,
  toggleVariant,
} from './identityForm';

function createOptions(
  values: readonly string[],
): {value: string; label: string}[] {
  return values.map(value => ({value, label: value}));
}

const CATEGORY_OPTIONS = categorySchema.options.map(value => ({
  value,
  label: CATEGORY_LABELS[value],
}));
const SLAB_OPTIONS = [
  {value: NO_SLAB, label: 'Not in a slab'},
  ...createOptions(gradingCompanySchema.options),
];

export function IdentityFormFields({
  control,
}: {
  control: Control<IdentityFormValues, unknown, CardPatch>;
}): ReactElement {
  const {field: category} = useController({control, name: 'category'});
  const {field: variant} = useController({control, name: 'variant'});
  const {field: language} = useController({control, name: 'language'});
  const {field: company} = useController({control, name: 'slab.company'});
  return (
    <>
      <Section title="Card">
        <FormTextField
          control={control}
          name="subjectName"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="year"
          label="Year"
          inputMode="numeric"
          maxLength={4}
        />
        <FormTextField
          control={control}
          name="setName"
          label="Set"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="manufacturer"
          label="Manufacturer"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="cardNumber"
          label="Card number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="serialNumber"
          label="Serial number"
          hint="On numbered cards, such as 23/99"
          autoCorrect={false}
        />
      </Section>
      <Section title="Category">
        <ChoiceChips
          label="Category"
          options={CATEGORY_OPTIONS}
          selectedValues={[category.value]}
          onPress={category.onChange}
        />
      </Section>
      <Section title="Variant">
        <FormTextField
          control={control}
          name="variant"
          label="Variant"
          hint="Leave empty for a base card"
        />
        <ChoiceChips
          label="Common options"
          allowsMultiple
          options={createOptions(getSuggestedVariants(category.value))}
          selectedValues={splitVariants(variant.value)}
          onPress={value =>
            variant.onChange(toggleVariant(variant.value, value))
          }
        />
      </Section>
      <Section title="Language">
        <FormTextField
          control={control}
          name="language"
          label="Language"
          autoCapitalize="words"
        />
        <ChoiceChips
          label="Common languages"
          options={createOptions(SUGGESTED_LANGUAGES)}
          selectedValues={[language.value]}
          onPress={language.onChange}
        />
      </Section>
      <Section title="Professional grade">
        <ChoiceChips
          label="Grading company"
          options={SLAB_OPTIONS}
          selectedValues={[company.value]}
          onPress={company.onChange}
        />
        {company.value !== NO_SLAB && (
          <>
            <FormTextField
              control={control}
              name="slab.grade"
              label="Grade on the label"
              inputMode="decimal"
            />
            <FormTextField
              control={control}
              name="slab.certificateNumber"
              label="Certificate number"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </>
        )}
      </Section>
    </>
  );
}
