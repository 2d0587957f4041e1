import {
  CORNER_LABELS,
  CORNER_NAMES,
  type CardSide,
  type CornerName,
  type GradeReport,
} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {useImageUri} from '../../hooks/useImageUri';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {formatLayoutPercentage} from '../../utils/formatters';
import {CARD_SIDES, getSideImageId, SIDE_LABELS} from '../../utils/sides';
import {AppText, GradeBadge, Section, Touchable} from '../shared';
import {getCornerRegion} from './cornerRegion';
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
  const styles = useStyles();
  const openViewer = useOpenViewer(report);
  const uri = useImageUri(getSideImageId(report, side));
  const geometry = report.geometry[side];
  if (geometry === null) {
    return null;
  }
  const region = getCornerRegion(geometry, side, corner);
  const imageBounds = {
    left: formatLayoutPercentage(-region.x / region.width),
    top: formatLayoutPercentage(-region.y / region.height),
    width: formatLayoutPercentage(1 / region.width),
    height: formatLayoutPercentage(1 / region.height),
  };
  return (
    <Touchable
      aria-label={`Zoom to the ${CORNER_LABELS[corner].toLowerCase()} corner, ${side}`}
      onPress={() => openViewer({side, region})}
      style={styles.closeUp}>
      <View style={styles.crop}>
        {uri && (
          <Image
            source={{uri}}
            resizeMode="stretch"
            style={[styles.image, imageBounds]}
          />
        )}
      </View>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {SIDE_LABELS[side]}
      </AppText>
    </Touchable>
  );
}

export function CornersSection({report}: {report: GradeReport}): ReactElement {
  const styles = useStyles();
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

const useStyles = createStyleHook(({colors}) => ({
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
  crop: {
    aspectRatio: 1,
    borderRadius: RADII.badge,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  image: {position: 'absolute'},
}));
