import type {SideGeometry} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIXED_COLORS} from '../../theme';
import {CloseUp} from '../report/CloseUp';
import {AxisDragArea} from './AxisDragArea';
import {type EditableLine, getMagnifiedRegion} from './lineEditing';

const MAGNIFIER_SIZE = 116;
/** The share of the image's short side in view: about 4 mm, so one centering point is two layout points. */
const MAGNIFIED_FRACTION = 0.06;

interface LineMagnifierProps {
  imageId: string | null;
  geometry: SideGeometry;
  line: EditableLine;
  onMove: (offsetPixels: number) => void;
}

/** An enlarged view with the selected line fixed at its centre. Dragging slides the image under the line. */
export function LineMagnifier({
  imageId,
  geometry,
  line,
  onMove,
}: LineMagnifierProps): ReactElement {
  const sidePixels =
    MAGNIFIED_FRACTION *
    Math.min(geometry.imageWidthPixels, geometry.imageHeightPixels);
  return (
    <AxisDragArea
      axis={line.axis}
      accessible
      role="img"
      aria-label={`${line.label}, magnified`}
      onDrag={offsetPoints =>
        onMove((-offsetPoints * sidePixels) / MAGNIFIER_SIZE)
      }
      style={styles.magnifier}>
      <CloseUp
        imageId={imageId}
        region={getMagnifiedRegion(geometry, line, sidePixels)}
        style={styles.closeUp}
      />
      <View
        style={[
          styles.line,
          line.axis === 'leftRight'
            ? styles.verticalLine
            : styles.horizontalLine,
          {
            backgroundColor: line.isOuter
              ? FIXED_COLORS.outerLine
              : FIXED_COLORS.innerLine,
          },
        ]}
      />
    </AxisDragArea>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    width: MAGNIFIER_SIZE,
    height: MAGNIFIER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  closeUp: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  line: {boxShadow: `0 0 1px ${FIXED_COLORS.photoBackground}`},
  verticalLine: {width: 1, height: '100%'},
  horizontalLine: {width: '100%', height: 1},
});
