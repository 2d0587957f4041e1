import type {CardSide, GradeReport, SideGeometry} from '@mintgauge/core';
import type {ReactElement, ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useImageUri} from '../../hooks/useImageUri';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {CARD_SIDES, getAspectRatio, getSideImageId} from '../../utils/sides';
import {AppIcon, Touchable} from '../shared';

interface ReportImagePairProps {
  report: GradeReport;
  /** What the marks show, for the accessible name of each image, such as "centering lines". */
  overlayName: string;
  renderOverlay: (side: CardSide, geometry: SideGeometry) => ReactNode;
  onPress: (side: CardSide) => void;
}

function ReportImage({
  report,
  side,
  overlayName,
  renderOverlay,
  onPress,
}: ReportImagePairProps & {side: CardSide}): ReactElement | null {
  const styles = useStyles();
  const uri = useImageUri(getSideImageId(report, side));
  const geometry = report.geometry[side];
  if (geometry === null) {
    return null;
  }
  return (
    <View
      style={{
        aspectRatio: getAspectRatio(geometry),
      }}>
      <Touchable
        aria-label={`Zoom in on the ${side} with its ${overlayName}`}
        onPress={() => onPress(side)}
        style={styles.frame}>
        {uri ? (
          <Image
            source={{uri}}
            resizeMode="stretch"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <AppIcon name="image-outline" />
        )}
      </Touchable>
      {renderOverlay(side, geometry)}
    </View>
  );
}

/** The report's front and back images side by side, each under an overlay. */
export function ReportImagePair(props: ReportImagePairProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      {CARD_SIDES.map(side => (
        <View key={side} style={styles.column}>
          <ReportImage {...props} side={side} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  pair: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  column: {flex: 1},
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
}));
