import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADII, useAppTheme, type Tone} from '../../theme';
import {formatLayoutPercentage} from '../../utils/formatters';

interface MeterProps {
  /** The filled share, from 0 to 1. */
  fraction: number;
  tone?: Tone;
}

/** A decorative bar. The text beside it must state the value. */
export function Meter({fraction, tone = 'primary'}: MeterProps): ReactElement {
  const styles = useStyles();
  const {colors} = useAppTheme();
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          {
            width: formatLayoutPercentage(fraction),
            backgroundColor: colors[tone],
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {
    height: 6,
    borderRadius: RADII.badge,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  fill: {height: '100%', borderRadius: RADII.badge},
}));
