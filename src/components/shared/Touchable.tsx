import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TOUCH_TARGET} from '../../theme';
import {useSinglePress, type PressHandler} from './useSinglePress';

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'style' | 'children'
> {
  onPress: PressHandler;
  /** Accepts rapid taps, as a stepper or a toggle must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of custom controls: a button role, a 44-point target, press feedback and a double-tap guard. */
export function Touchable({
  onPress,
  isRepeatable = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const handleSinglePress = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={isRepeatable ? () => onPress() : handleSinglePress}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.38},
});
