import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {RADII, SPACING, useAppTheme, type Tone} from '../../theme';
import {AppIcon, type IconName} from './AppIcon';
import {AppText} from './AppText';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** An inline message on a tinted ground, such as the error of a failed save. */
export function Notice({
  message,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  style,
}: NoticeProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.notice,
        {backgroundColor: colors[`${tone}Container`]},
        style,
      ]}>
      <AppIcon name={icon} size={20} color={tone} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  message: {flexShrink: 1},
});
