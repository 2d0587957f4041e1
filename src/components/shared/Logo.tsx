import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {FIXED_COLORS} from '../../theme';

/** The Mintgauge mark: a trading card that holds a gauge. Decorative; show the name beside it. */
export function Logo({size}: {size: number}): ReactElement {
  const gradientId = useId();
  const {scanGradient, onDark, mint} = FIXED_COLORS;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96" fill="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={scanGradient[0]} />
            <Stop offset="1" stopColor={scanGradient[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="96" height="96" rx="22" fill={`url(#${gradientId})`} />
        <Rect
          x="24"
          y="15"
          width="48"
          height="66"
          rx="7"
          stroke={onDark}
          strokeWidth="4.5"
        />
        <Path
          d="M35.9 52 A14 14 0 1 1 60.1 52"
          stroke={mint}
          strokeWidth="4.5"
          strokeLinecap="round"
        />
        <Path
          d="M48 46 L54.5 40.5 M38 67 H58"
          stroke={onDark}
          strokeWidth="4"
          strokeLinecap="round"
        />
        <Circle cx="48" cy="46" r="3.75" fill={onDark} />
      </Svg>
    </View>
  );
}
