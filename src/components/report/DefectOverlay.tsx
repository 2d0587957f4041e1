import type {CardSide, Defect, SideGeometry} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIXED_COLORS, MIN_TOUCH_TARGET, RADII} from '../../theme';
import {formatLayoutPercentage} from '../../utils/formatters';
import {getAspectRatio} from '../../utils/sides';
import {AppText, Touchable} from '../shared';
import {computeNumberPositions, DEFECT_NUMBER_SIZE} from './defectNumberLayout';
import {describeDefect} from './defectText';
import {DEFECT_OUTLINE_OFFSET} from './reportConstants';

/** The number that links a mark on an image to its row in the list. */
export function DefectNumber({
  defectIndex,
}: {
  defectIndex: number;
}): ReactElement {
  return (
    <View style={styles.number}>
      <AppText
        variant="label"
        allowFontScaling={false}
        style={styles.numberText}>
        {defectIndex + 1}
      </AppText>
    </View>
  );
}

interface DefectMarkProps {
  defect: Defect;
  defectIndex: number;
  onPress: () => void;
}

function DefectMark({
  defect,
  defectIndex,
  onPress,
}: DefectMarkProps): ReactElement {
  const {x, y, width, height} = defect.boundingBox;
  return (
    <View
      style={[
        styles.mark,
        {
          left: formatLayoutPercentage(x),
          top: formatLayoutPercentage(y),
          width: formatLayoutPercentage(width),
          height: formatLayoutPercentage(height),
        },
      ]}>
      <View style={styles.outline} />
      <Touchable
        aria-label={`Zoom to mark ${defectIndex + 1}, ${describeDefect(defect).title}`}
        onPress={onPress}
        style={styles.target}
      />
    </View>
  );
}

interface DefectOverlayProps {
  /** All defects of the report; a defect's index gives its number. */
  defects: readonly Defect[];
  side: CardSide;
  geometry: SideGeometry;
  onSelect: (defectIndex: number) => void;
}

/** Marks one side's defects over a parent that has the bounds of the report image. */
export function DefectOverlay({
  defects,
  side,
  geometry,
  onSelect,
}: DefectOverlayProps): ReactElement {
  const getArea = ({boundingBox}: Defect): number =>
    boundingBox.width * boundingBox.height;
  // Smaller marks render last, so that a large one does not take their taps.
  const marks = defects
    .map((defect, defectIndex) => ({defect, defectIndex}))
    .filter(({defect}) => defect.side === side)
    .sort((first, second) => getArea(second.defect) - getArea(first.defect));
  const numberPositions = computeNumberPositions(
    marks.map(({defect}) => defect.boundingBox),
    getAspectRatio(geometry),
  );
  return (
    <>
      {marks.map(mark => (
        <DefectMark
          key={mark.defectIndex}
          {...mark}
          onPress={() => onSelect(mark.defectIndex)}
        />
      ))}
      {numberPositions.map(({x, y, offsetX, offsetY}, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.numberAnchor,
            {
              left: formatLayoutPercentage(x),
              top: formatLayoutPercentage(y),
              marginLeft: offsetX - DEFECT_NUMBER_SIZE / 2,
              marginTop: offsetY - DEFECT_NUMBER_SIZE / 2,
            },
          ]}>
          <DefectNumber defectIndex={marks[index].defectIndex} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  mark: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
  outline: {
    position: 'absolute',
    inset: -DEFECT_OUTLINE_OFFSET,
    borderWidth: 1.5,
    borderRadius: RADII.badge,
    borderColor: FIXED_COLORS.defectMarker,
    boxShadow: `0 0 0 1px ${FIXED_COLORS.scrim}`,
  },
  target: {position: 'absolute', inset: -MIN_TOUCH_TARGET / 2},
  numberAnchor: {position: 'absolute', pointerEvents: 'none'},
  number: {
    width: DEFECT_NUMBER_SIZE,
    height: DEFECT_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DEFECT_NUMBER_SIZE / 2,
    borderWidth: 1,
    borderColor: FIXED_COLORS.scrim,
    backgroundColor: FIXED_COLORS.defectMarker,
  },
  numberText: {color: FIXED_COLORS.photoBackground},
});
