import type {CardSide, Defect} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIXED_COLORS, MIN_TOUCH_TARGET, RADII, SPACING} from '../../theme';
import {formatLayoutPercentage} from '../../utils/formatters';
import {AppText, Touchable} from '../shared';
import {describeDefect} from './defectText';

const NUMBER_SIZE = 20;
/** The outline lies outside the bounding box, so that it hides none of the defect. */
const OUTLINE_OFFSET = 3;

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
  const offsetX = x + width / 2 - 0.5;
  const offsetY = y + height / 2 - 0.5;
  // The number sits beside the box, toward the centre of the image, where it is never clipped.
  const horizontalPlacement =
    offsetX < 0 ? styles.numberRight : styles.numberLeft;
  const verticalPlacement =
    offsetY < 0 ? styles.numberBelow : styles.numberAbove;
  const hasMoreHorizontalSpace =
    Math.abs(offsetX) - width / 2 > Math.abs(offsetY) - height / 2;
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
      <View
        aria-hidden
        style={[
          styles.numberAnchor,
          hasMoreHorizontalSpace ? horizontalPlacement : verticalPlacement,
        ]}>
        <DefectNumber defectIndex={defectIndex} />
      </View>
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
  onSelect: (defectIndex: number) => void;
}

/** Marks one side's defects over a parent that has the bounds of the report image. */
export function DefectOverlay({
  defects,
  side,
  onSelect,
}: DefectOverlayProps): ReactElement {
  const getArea = ({boundingBox}: Defect): number =>
    boundingBox.width * boundingBox.height;
  // Smaller marks render last, so that a large one does not take their taps.
  const marks = defects
    .map((defect, defectIndex) => ({defect, defectIndex}))
    .filter(({defect}) => defect.side === side)
    .sort((first, second) => getArea(second.defect) - getArea(first.defect));
  return (
    <>
      {marks.map(mark => (
        <DefectMark
          key={mark.defectIndex}
          {...mark}
          onPress={() => onSelect(mark.defectIndex)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  mark: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
  outline: {
    position: 'absolute',
    inset: -OUTLINE_OFFSET,
    borderWidth: 1.5,
    borderRadius: RADII.badge,
    borderColor: FIXED_COLORS.defectMarker,
    boxShadow: `0 0 0 1px ${FIXED_COLORS.scrim}`,
  },
  target: {position: 'absolute', inset: -MIN_TOUCH_TARGET / 2},
  numberAnchor: {position: 'absolute', margin: SPACING.xs},
  numberRight: {left: '100%'},
  numberLeft: {right: '100%'},
  numberBelow: {top: '100%'},
  numberAbove: {bottom: '100%'},
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: NUMBER_SIZE / 2,
    borderWidth: 1,
    borderColor: FIXED_COLORS.scrim,
    backgroundColor: FIXED_COLORS.defectMarker,
  },
  numberText: {color: FIXED_COLORS.photoBackground},
});
