import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppChip} from './AppChip';

interface ChoiceChipsProps<Value> {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  selectedValues: readonly Value[];
  allowsMultiple?: boolean;
  onPress: (value: Value) => void;
}

/** Wrapping chips, for choices that are too many for a `SegmentedControl`. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  selectedValues,
  allowsMultiple = false,
  onPress,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View
      role={allowsMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.group}>
      {options.map(option => (
        <AppChip
          key={option.value}
          role={allowsMultiple ? 'checkbox' : 'radio'}
          label={option.label}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onPress(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
