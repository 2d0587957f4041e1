import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {AppIcon, AppText, Touchable} from '../shared';

interface FilterChipProps {
  label: string;
  isActive: boolean;
  /** True for a chip that opens a list of choices; otherwise it is a toggle. */
  hasChoices?: boolean;
  onPress: () => void;
}

/** Paper's Chip is 32 points high with no larger touch target. */
export function FilterChip({
  label,
  isActive,
  hasChoices = false,
  onPress,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'primary' : 'onSurface';
  return (
    <Touchable
      role={hasChoices ? 'button' : 'checkbox'}
      aria-checked={hasChoices ? undefined : isActive}
      aria-label={label}
      isRepeatable
      onPress={onPress}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          hasChoices && styles.menuChip,
          isActive && styles.activeChip,
        ]}>
        <AppText
          variant="strong"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {hasChoices && <AppIcon name="menu-down" size={20} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  target: {justifyContent: 'center'},
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  menuChip: {paddingRight: SPACING.xs / 2},
  activeChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  label: {maxWidth: 160},
}));
