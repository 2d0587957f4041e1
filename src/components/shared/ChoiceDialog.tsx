import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppDialog} from './AppDialog';
import {RadioRow} from './RadioRow';

interface ChoiceDialogProps<Value> {
  title: string;
  options: readonly {value: Value; title: string; subtitle?: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A list of exclusive choices. Choosing one closes it. */
export function ChoiceDialog<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceDialogProps<Value>): ReactElement {
  return (
    <AppDialog title={title} onDismiss={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({value, ...textProps}) => (
          <RadioRow
            key={String(value)}
            {...textProps}
            isSelected={value === selectedValue}
            onSelect={() => {
              onSelect(value);
              onClose();
            }}
          />
        ))}
      </View>
    </AppDialog>
  );
}
