import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';

/** Makes the status bar legible on a screen that is dark in both themes, while that screen has focus. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
