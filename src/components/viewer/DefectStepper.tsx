import type {Defect} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../utils/formatters';
import {describeDefect} from '../report/defectText';
import {AppIconButton, AppText} from '../shared';

interface DefectStepperProps {
  /** At least one. */
  defects: readonly Defect[];
  selectedIndex: number | null;
  onSelect: (defectIndex: number) => void;
}

/** Names the selected defect, and steps through the others in a cycle. */
export function DefectStepper({
  defects,
  selectedIndex,
  onSelect,
}: DefectStepperProps): ReactElement {
  const defectCount = defects.length;
  const {title, detail} =
    selectedIndex === null
      ? {
          title: formatCount(defectCount, 'defect'),
          detail: 'Tap a mark to zoom to it',
        }
      : describeDefect(defects[selectedIndex]);
  return (
    <View style={styles.stepper}>
      <AppIconButton
        icon="chevron-left"
        label="Previous defect"
        isRepeatable
        onPress={() =>
          onSelect(((selectedIndex ?? 0) + defectCount - 1) % defectCount)
        }
      />
      <View aria-live="polite" style={styles.text}>
        <AppText variant="strong" align="center">
          {selectedIndex === null
            ? title
            : `${selectedIndex + 1} of ${defectCount} · ${title}`}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {detail}
        </AppText>
      </View>
      <AppIconButton
        icon="chevron-right"
        label="Next defect"
        isRepeatable
        onPress={() => onSelect(((selectedIndex ?? -1) + 1) % defectCount)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
