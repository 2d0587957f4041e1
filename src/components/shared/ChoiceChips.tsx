import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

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
  const styles = useStyles();
  return (
    <View
      role={allowsMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.group}>
      {options.map(option => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Touchable
            key={option.value}
            role={allowsMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            isRepeatable
            onPress={() => onPress(option.value)}
            style={styles.target}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              {isSelected && <AppIcon name="check" size={16} color="primary" />}
              <AppText
                variant="secondary"
                color={isSelected ? 'primary' : 'onSurface'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  target: {justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.pill,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
