import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** A row of exclusive choices. Paper's SegmentedButtons is under 44 points high and has no radio role. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isRepeatable
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            <AppText
              variant="strong"
              align="center"
              color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  group: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
  selectedSegment: {backgroundColor: colors.primary},
}));
