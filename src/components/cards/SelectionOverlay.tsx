import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, FIXED_COLORS, SPACING} from '../../theme';
import {AppIcon, type TouchableProps} from '../shared';

/** Returns the role of a row or tile, which is a checkbox in selection mode. */
export function getSelectionProps(
  isSelected: boolean | undefined,
): Pick<TouchableProps, 'role' | 'aria-checked' | 'isRepeatable'> {
  return isSelected === undefined
    ? {}
    : {role: 'checkbox', 'aria-checked': isSelected, isRepeatable: true};
}

/** Covers a thumbnail in selection mode. */
export function SelectionOverlay({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.overlay, isSelected && styles.selectedOverlay]}>
      <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
        {isSelected && (
          <AppIcon name="check-bold" size={14} color="onPrimary" />
        )}
      </View>
    </View>
  );
}

/** 30% opacity as a hexadecimal alpha channel. */
const TINT_ALPHA = '4D';

const useStyles = createStyleHook(({colors}) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    padding: SPACING.xs / 2,
    borderWidth: 3,
    borderRadius: 6,
    borderColor: 'transparent',
  },
  selectedOverlay: {
    borderColor: colors.primary,
    backgroundColor: colors.primary + TINT_ALPHA,
  },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 12,
    borderColor: FIXED_COLORS.onDark,
    backgroundColor: FIXED_COLORS.scrim,
  },
  checkedBox: {backgroundColor: colors.primary},
}));
