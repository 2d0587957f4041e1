import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppIcon, type IconName} from './AppIcon';
import type {ForegroundColor} from './AppText';
import {Touchable, type TouchableProps} from './Touchable';

const BUTTON_SIZE = 48;

interface AppIconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The name that a screen reader announces. */
  label: string;
  color?: ForegroundColor;
}

export function AppIconButton({
  icon,
  label,
  color = 'onSurface',
  style,
  ...touchableProps
}: AppIconButtonProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, style]}>
      <AppIcon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
