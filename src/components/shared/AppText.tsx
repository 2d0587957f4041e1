import type {ReactElement} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
import {
  FIXED_COLORS,
  TYPOGRAPHY,
  useAppTheme,
  type ColorToken,
  type TextVariant,
} from '../../theme';

export type ForegroundColor =
  ColorToken | 'onDark' | 'onDarkSecondary' | 'mint';

export function useForegroundColor(color: ForegroundColor): string {
  const {colors} = useAppTheme();
  return color === 'onDark' || color === 'onDarkSecondary' || color === 'mint'
    ? FIXED_COLORS[color]
    : colors[color];
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textColor = useForegroundColor(color);
  return (
    <Text
      {...textProps}
      style={[TYPOGRAPHY[variant], {color: textColor, textAlign: align}, style]}
    />
  );
}
