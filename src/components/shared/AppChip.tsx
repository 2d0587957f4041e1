import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface AppChipProps {
  /** A "button" chip opens a list of choices. */
  role: 'button' | 'checkbox' | 'radio';
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** Paper's Chip is 32 points high with no larger touch target. */
export function AppChip({
  role,
  label,
  isSelected,
  onPress,
}: AppChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'onSurface';
  const hasMenu = role === 'button';
  return (
    <Touchable
      role={role}
      aria-checked={hasMenu ? undefined : isSelected}
      aria-label={label}
      isRepeatable
      onPress={onPress}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          hasMenu && styles.menuChip,
          isSelected && styles.selectedChip,
        ]}>
        {isSelected && !hasMenu && (
          <AppIcon name="check" size={16} color={color} />
        )}
        <AppText
          variant="strong"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {hasMenu && <AppIcon name="menu-down" size={20} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  target: {maxWidth: 240, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  menuChip: {gap: 0, paddingRight: SPACING.xs / 2},
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  label: {flexShrink: 1},
}));
