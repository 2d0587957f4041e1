import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {FIXED_COLORS, useAppTheme} from '../../theme';

/** A fan of three cards, the middle one between measuring brackets. Decorative. */
export function GradedCardIllustration(): ReactElement {
  const {colors} = useAppTheme();
  const {scanGradient, headerGradient, onDark, mint} = FIXED_COLORS;
  return (
    <View aria-hidden>
      <Svg width={220} height={140} viewBox="0 0 220 140" fill="none">
        {[-16, 16].map(angle => (
          <G key={angle} transform={`rotate(${angle} 110 250)`}>
            <Rect
              x="77"
              y="20"
              width="66"
              height="92"
              rx="6"
              fill={colors.surface}
              stroke={colors.muted}
            />
            <Rect
              x="84"
              y="27"
              width="52"
              height="56"
              rx="3"
              fill={colors.primaryContainer}
            />
            <Path
              d="M86 93 H134 M86 101 H118"
              stroke={colors.muted}
              strokeWidth="3"
              strokeLinecap="round"
            />
          </G>
        ))}
        <Rect
          x="70"
          y="14"
          width="80"
          height="112"
          rx="7"
          fill={scanGradient[1]}
        />
        <Rect
          x="78"
          y="22"
          width="64"
          height="70"
          rx="3"
          fill={scanGradient[0]}
        />
        <Path
          d="M110 36 Q113 54 129 57 Q113 60 110 78 Q107 60 91 57 Q107 54 110 36Z"
          fill={onDark}
        />
        <Path
          d="M81 104 H126 M81 113 H108"
          stroke={onDark}
          strokeWidth="4"
          strokeLinecap="round"
        />
        <Path
          d="M61 23 V13 Q61 5 69 5 H79 M141 5 H151 Q159 5 159 13 V23 M61 117 V127 Q61 135 69 135 H79"
          stroke={colors.primary}
          strokeWidth="3"
          strokeLinecap="round"
        />
        <Circle cx="148" cy="121" r="17" fill={mint} />
        <Path
          d="M140 121 L146 127 L156 115"
          stroke={headerGradient[1]}
          strokeWidth="3.5"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
