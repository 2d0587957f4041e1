import {CATEGORY_LABELS, type Card} from '@mintgauge/core';

interface IdentityField {
  label: string;
  value: string | number | null | undefined;
}

/** Returns the four fields that are always shown, then the other known ones. */
export function listIdentityFields(card: Card): IdentityField[] {
  const {slab} = card;
  const optionalFields: IdentityField[] = [
    {label: 'Card number', value: card.cardNumber},
    {label: 'Variant', value: card.variant},
    {label: 'Language', value: card.language},
    {label: 'Serial number', value: card.serialNumber},
    {
      label: 'Slab label',
      value: slab && [slab.company, slab.grade].join(' ').trim(),
    },
    {label: 'Certificate', value: slab?.certificateNumber},
  ];
  return [
    {label: 'Year', value: card.year},
    {label: 'Set', value: card.setName},
    {label: 'Manufacturer', value: card.manufacturer},
    {label: 'Category', value: CATEGORY_LABELS[card.category]},
    ...optionalFields.filter(({value}) => value),
  ];
}
