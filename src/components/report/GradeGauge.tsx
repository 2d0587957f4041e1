import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {DARK_COLORS, FIXED_COLORS, getGradeTone} from '../../theme';
import {AppText} from '../shared';
import {GAUGE_ARC, MAX_GRADE} from './reportConstants';

const {size: SIZE, length: ARC_LENGTH} = GAUGE_ARC;
const ARC_PROPS = {
  d: GAUGE_ARC.path,
  fill: 'none',
  strokeWidth: GAUGE_ARC.strokeWidth,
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
  scale: {position: 'absolute', bottom: GAUGE_ARC.strokeWidth},
});
