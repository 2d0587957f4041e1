import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppIcon, type IconName} from './AppIcon';
import {AppText} from './AppText';
import {Touchable} from './Touchable';
import type {PressHandler} from './useSinglePress';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress?: PressHandler;
}

export function SettingsRow({
  icon,
  title,
  subtitle,
  accessory,
  isDestructive = false,
  onPress,
}: SettingsRowProps): ReactElement {
  const color = isDestructive ? 'error' : undefined;
  const content = (
    <>
      <AppIcon name={icon} color={color} />
      <View style={styles.text}>
        <AppText color={color}>{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory ?? (onPress && <AppIcon name="chevron-right" size={20} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  text: {flex: 1},
});
