import {CATEGORY_LABELS, type Card} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppText} from '../shared';

interface IdentityField {
  label: string;
  value: string | number | null | undefined;
}

/** Returns the four fields that are always shown, then the other known ones. */
function listIdentityFields(card: Card): IdentityField[] {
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

export function IdentityFields({card}: {card: Card}): ReactElement {
  return (
    <View style={styles.grid}>
      {listIdentityFields(card).map(({label, value}) => (
        <View key={label} accessible style={styles.field}>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
          {value ? (
            <AppText variant="strong">{value}</AppText>
          ) : (
            <AppText variant="secondary" color="onSurfaceVariant">
              Unknown
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm},
  field: {width: '50%', paddingRight: SPACING.sm},
});
