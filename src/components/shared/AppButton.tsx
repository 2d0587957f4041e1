import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Button} from 'react-native-paper';
import {FIXED_COLORS, MAX_FONT_SCALE, RADII, useAppTheme} from '../../theme';
import type {IconName} from './AppIcon';
import {useSinglePress, type PressHandler} from './useSinglePress';

type ButtonVariant =
  'primary' | 'secondary' | 'text' | 'danger' | 'dangerText' | 'onDark';

interface AppButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A 48-high button that ignores double taps, and all taps while it is loading. */
export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: AppButtonProps): ReactElement {
  const {colors} = useAppTheme();
  const handlePress = useSinglePress(() => (isLoading ? undefined : onPress()));
  const [buttonColor, textColor] = {
    primary: [colors.primary, colors.onPrimary],
    secondary: [colors.primaryContainer, colors.primary],
    text: [undefined, colors.primary],
    danger: [colors.error, colors.onPrimary],
    dangerText: [undefined, colors.error],
    onDark: [FIXED_COLORS.controlOnDark, FIXED_COLORS.onDark],
  }[variant];
  return (
    <Button
      mode={buttonColor ? 'contained' : 'text'}
      buttonColor={buttonColor}
      textColor={textColor}
      icon={icon}
      loading={isLoading}
      disabled={isDisabled}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={handlePress}
      style={[styles.button, style]}
      contentStyle={styles.content}>
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: RADII.control},
  content: {minHeight: 48},
});
