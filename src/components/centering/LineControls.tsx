import {
  type CenteringLines,
  computeAxisPercentage,
  formatCenteringRatio,
  MESSAGES,
} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, SPACING} from '../../theme';
import {AppIconButton, AppText} from '../shared';
import {AXIS_LABELS, type EditableLine} from './lineEditing';

const DIRECTIONS = {
  leftRight: ['left', 'right'],
  topBottom: ['up', 'down'],
} as const;

interface LineControlsProps {
  lines: CenteringLines;
  line: EditableLine;
  onMove: (offsetPixels: number) => void;
  onClearAxis: () => void;
}

/** The selected line's name and ratio, with buttons that move it by one pixel or remove its axis. */
export function LineControls({
  lines,
  line,
  onMove,
  onClearAxis,
}: LineControlsProps): ReactElement {
  const styles = useStyles();
  const ratio = formatCenteringRatio(computeAxisPercentage(lines[line.axis]));
  const axisLabel = AXIS_LABELS[line.axis];
  return (
    <View style={styles.controls}>
      <AppText variant="bodyStrong">{line.label}</AppText>
      <AppText variant="secondary" color="onSurfaceVariant" aria-live="polite">
        {axisLabel}: {ratio ?? MESSAGES.notMeasurable}
      </AppText>
      <View style={styles.buttons}>
        {DIRECTIONS[line.axis].map((direction, index) => (
          <AppIconButton
            key={direction}
            icon={`chevron-${direction}`}
            label={`Move line ${direction}`}
            isRepeatable
            onPress={() => onMove(index === 0 ? -1 : 1)}
            style={styles.button}
          />
        ))}
        {lines[line.axis] && (
          <AppIconButton
            icon="eraser"
            label={`Remove the ${axisLabel.toLowerCase()} lines`}
            onPress={onClearAxis}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  controls: {flex: 1},
  buttons: {flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md},
  button: {backgroundColor: colors.surfaceVariant},
}));
