import {amountTextSchema, percentageTextSchema} from '@mintgauge/core';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {formatMoney} from '../../utils/formatters';
import {AppIcon, AppText, TextFieldDialog, Touchable} from '../shared';
import {AmountRow} from './AmountRow';

const UNITS = {
  money: {schema: amountTextSchema, formatAmount: formatMoney},
  percentage: {
    schema: percentageTextSchema,
    formatAmount: (amount: number): string => `${amount}%`,
  },
};

interface EditableAmountRowProps {
  label: string;
  fieldLabel: string;
  amount: number | null;
  unit?: keyof typeof UNITS;
  /** Receives null for an emptied field. */
  onSave: (amount: number | null) => Promise<unknown>;
}

export function EditableAmountRow({
  label,
  fieldLabel,
  amount,
  unit = 'money',
  onSave,
}: EditableAmountRowProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const {schema, formatAmount} = UNITS[unit];
  const amountText = amount === null ? 'Add' : formatAmount(amount);
  return (
    <>
      <Touchable
        aria-label={`${label}, ${amountText}`}
        style={styles.row}
        onPress={() => setIsEditing(true)}>
        <AmountRow label={label}>
          <AppText variant="strong" color="primary">
            {amountText}
          </AppText>
          <AppIcon
            name={amount === null ? 'plus' : 'pencil-outline'}
            size={20}
            color="primary"
          />
        </AmountRow>
      </Touchable>
      {isEditing && (
        <TextFieldDialog
          title={label}
          label={fieldLabel}
          initialText={amount?.toFixed(2) ?? ''}
          schema={schema}
          inputProps={{inputMode: 'decimal', selectTextOnFocus: true}}
          onSave={onSave}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({row: {justifyContent: 'center'}});
