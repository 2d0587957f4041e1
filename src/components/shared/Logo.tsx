import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {LOGO} from '../../theme/logo';

/** The Mintgauge mark: a trading card that holds a gauge. Decorative; show the name beside it. */
export function Logo({size}: {size: number}): ReactElement {
  const gradientId = useId();
  const {gradient, cornerRadius, strokes} = LOGO;
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}
        fill="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gradient[0]} />
            <Stop offset="1" stopColor={gradient[1]} />
          </LinearGradient>
        </Defs>
        <Rect
          width={LOGO.size}
          height={LOGO.size}
          rx={cornerRadius}
          fill={`url(#${gradientId})`}
        />
        {strokes.map(({path, color, width}) => (
          <Path
            key={path}
            d={path}
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
