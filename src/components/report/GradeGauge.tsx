import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {DARK_COLORS, FIXED_COLORS, getGradeTone} from '../../theme';
import {AppText} from '../shared';

export const MAX_GRADE = 10;

const SIZE = 116;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
/** The dial is three quarters of a circle, open at the bottom. */
const ARC_LENGTH = 1.5 * Math.PI * RADIUS;
const END_OFFSET = RADIUS * Math.SQRT1_2;
const ARC_PROPS = {
  d: `M${SIZE / 2 - END_OFFSET} ${SIZE / 2 + END_OFFSET} a${RADIUS} ${RADIUS} 0 1 1 ${2 * END_OFFSET} 0`,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
} as const;

/** The overall grade in a dial, for a dark ground. */
export function GradeGauge({grade}: {grade: number}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Overall grade ${grade} out of ${MAX_GRADE}`}
      style={styles.gauge}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path {...ARC_PROPS} stroke={FIXED_COLORS.controlOnDark} />
        <Path
          {...ARC_PROPS}
          stroke={DARK_COLORS[getGradeTone(grade)]}
          strokeDasharray={[(ARC_LENGTH * grade) / MAX_GRADE, ARC_LENGTH]}
        />
      </Svg>
      <AppText variant="display" color="onDark" allowFontScaling={false}>
        {grade}
      </AppText>
      <AppText
        variant="label"
        color="onDarkSecondary"
        allowFontScaling={false}
        style={styles.scale}>
        of {MAX_GRADE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scale: {position: 'absolute', bottom: STROKE_WIDTH},
});
