import type {CenteringLines} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIXED_COLORS, SPACING} from '../../theme';
import {formatLayoutPercentage} from '../../utils/formatters';
import {AppText} from '../shared';
import {CENTERING_LINES} from './reportConstants';

const LINE_WIDTH = 1;

/** Draws the card's edges and inner frame over a parent that has the bounds of the report image. */
export function CenteringOverlay({
  lines: {leftRight, topBottom},
}: {
  lines: CenteringLines;
}): ReactElement {
  return (
    <View style={styles.overlay}>
      {leftRight &&
        CENTERING_LINES.map(({name, color}) => (
          <View
            key={name}
            style={[
              styles.line,
              styles.vertical,
              {
                left: formatLayoutPercentage(leftRight[name]),
                backgroundColor: color,
              },
            ]}
          />
        ))}
      {topBottom &&
        CENTERING_LINES.map(({name, color}) => (
          <View
            key={name}
            style={[
              styles.line,
              styles.horizontal,
              {
                top: formatLayoutPercentage(topBottom[name]),
                backgroundColor: color,
              },
            ]}
          />
        ))}
    </View>
  );
}

const LEGEND_ENTRIES = [
  {label: 'Card edge', color: FIXED_COLORS.outerLine},
  {label: 'Inner frame', color: FIXED_COLORS.innerLine},
];

export function CenteringLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ENTRIES.map(({label, color}) => (
        <View key={label} style={styles.legendEntry}>
          <View style={[styles.swatch, {backgroundColor: color}]} />
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg},
  legendEntry: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 16, height: 3, borderRadius: 2},
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  // The shadow keeps a line visible on a white border.
  line: {
    position: 'absolute',
    boxShadow: `0 0 1px ${FIXED_COLORS.photoBackground}`,
  },
  vertical: {top: 0, bottom: 0, width: LINE_WIDTH, marginLeft: -LINE_WIDTH / 2},
  horizontal: {
    left: 0,
    right: 0,
    height: LINE_WIDTH,
    marginTop: -LINE_WIDTH / 2,
  },
});
