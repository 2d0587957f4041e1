import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
}

/** One choice of a list. Put the rows in a view with the role "radiogroup". */
export function RadioRow({
  title,
  subtitle,
  accessory,
  isSelected,
  onSelect,
}: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isRepeatable
      onPress={onSelect}
      style={styles.row}>
      <AppIcon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : undefined}
      />
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
});
