import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {Icon} from 'react-native-paper';
import {useForegroundColor, type ForegroundColor} from './AppText';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative icon, hidden from screen readers. */
export function AppIcon({
  name,
  size = 24,
  color = 'onSurfaceVariant',
}: AppIconProps): ReactElement {
  return <Icon source={name} size={size} color={useForegroundColor(color)} />;
}
