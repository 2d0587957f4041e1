import {
  CORNER_LABELS,
  CORNER_NAMES,
  type CardSide,
  type CornerName,
  type GradeReport,
} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {CARD_SIDES, getSideImageId, SIDE_LABELS} from '../../utils/sides';
import {AppText, GradeBadge, Section, Touchable} from '../shared';
import {CloseUp} from './CloseUp';
import {getCornerRegion} from './closeUpRegions';
import {useOpenViewer} from './useOpenViewer';

interface CornerCloseUpProps {
  report: GradeReport;
  side: CardSide;
  corner: CornerName;
}

function CornerCloseUp({
  report,
  side,
  corner,
}: CornerCloseUpProps): ReactElement | null {
  const openViewer = useOpenViewer(report);
  const geometry = report.geometry[side];
  if (geometry === null) {
    return null;
  }
  const region = getCornerRegion(geometry, corner);
  return (
    <Touchable
      aria-label={`Zoom to the ${CORNER_LABELS[corner].toLowerCase()} corner, ${side}`}
      onPress={() => openViewer({side, region})}
      style={styles.closeUp}>
      <CloseUp imageId={getSideImageId(report, side)} region={region} />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {SIDE_LABELS[side]}
      </AppText>
    </Touchable>
  );
}

export function CornersSection({report}: {report: GradeReport}): ReactElement {
  return (
    <Section title="Corners">
      <View style={styles.grid}>
        {CORNER_NAMES.map(corner => (
          <View key={corner} style={styles.corner}>
            <View
              accessible
              role="group"
              aria-label={`${CORNER_LABELS[corner]} corner: ${report[corner]}`}
              style={styles.score}>
              <AppText variant="strong" style={styles.cornerName}>
                {CORNER_LABELS[corner]}
              </AppText>
              <GradeBadge grade={report[corner]} prefix="" />
            </View>
            <View style={styles.closeUps}>
              {CARD_SIDES.map(side => (
                <CornerCloseUp
                  key={side}
                  report={report}
                  side={side}
                  corner={corner}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        Corners are named as seen from the front, and each score covers both
        sides. The lowest one counts toward the grade.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.md,
  },
  corner: {flexGrow: 1, flexBasis: '40%', gap: SPACING.sm},
  score: {flexDirection: 'row', alignItems: 'center'},
  cornerName: {flex: 1},
  closeUps: {flexDirection: 'row', gap: SPACING.xs},
  closeUp: {flex: 1, gap: 2},
});
