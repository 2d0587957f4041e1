import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

interface GradientFillProps {
  colors: readonly [top: string, bottom: string];
}

/** Fills its parent with a vertical gradient. Render it as the first child. */
export function GradientFill({colors}: GradientFillProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[0]} />
            <Stop offset="1" stopColor={colors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
