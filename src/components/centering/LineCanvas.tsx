import type {SideGeometry} from '@mintgauge/core';
import {type ReactElement, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from 'react-native-paper';
import {FIXED_COLORS, MIN_TOUCH_TARGET, SPACING} from '../../theme';
import {getAspectRatio} from '../../utils/sides';
import {CenteringOverlay} from '../report/CenteringOverlay';
import {computeZoomLayout, type Size} from '../viewer/zoomGeometry';
import {AxisDragArea} from './AxisDragArea';
import {
  EDITABLE_LINES,
  type EditableLine,
  getDisplayedLines,
  getHandlePoint,
} from './lineEditing';

const KNOB_SIZE = 26;

interface LineCanvasProps {
  uri: string;
  geometry: SideGeometry;
  selectedLine: EditableLine;
  onSelect: (line: EditableLine) => void;
  onMove: (line: EditableLine, offsetPixels: number) => void;
}

function LineHandle({
  line,
  imageSize,
  geometry,
  selectedLine,
  onSelect,
  onMove,
}: LineCanvasProps & {line: EditableLine; imageSize: Size}): ReactElement {
  const {x, y} = getHandlePoint(geometry, line);
  const backgroundColor = line.isOuter
    ? FIXED_COLORS.outerLine
    : FIXED_COLORS.innerLine;
  return (
    <AxisDragArea
      axis={line.axis}
      accessible
      focusable
      role="slider"
      aria-label={line.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(
        100 * getDisplayedLines(geometry, line.axis)[line.name],
      )}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent}) =>
        onMove(line, nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onFocus={() => onSelect(line)}
      onDragStart={() => onSelect(line)}
      onDrag={offsetPoints =>
        onMove(
          line,
          (offsetPoints * geometry.imageWidthPixels) / imageSize.width,
        )
      }
      style={[
        styles.handle,
        {left: x * imageSize.width, top: y * imageSize.height},
      ]}>
      <View
        style={[
          styles.knob,
          {backgroundColor},
          line === selectedLine && styles.selectedKnob,
        ]}>
        <Icon
          source={
            line.axis === 'leftRight' ? 'arrow-left-right' : 'arrow-up-down'
          }
          size={16}
          color={FIXED_COLORS.photoBackground}
        />
      </View>
    </AxisDragArea>
  );
}

/** One side's image, fitted to its parent, with a draggable handle on each centering line. */
export function LineCanvas(props: LineCanvasProps): ReactElement {
  const {uri, geometry} = props;
  const [viewport, setViewport] = useState<Size | null>(null);
  const imageSize =
    viewport && computeZoomLayout(viewport, getAspectRatio(geometry)).content;
  return (
    <View style={styles.background}>
      <View
        style={styles.viewport}
        onLayout={({nativeEvent}) => setViewport(nativeEvent.layout)}>
        {imageSize && (
          <View style={[styles.image, imageSize]}>
            <Image
              source={{uri}}
              resizeMode="stretch"
              style={StyleSheet.absoluteFill}
            />
            <CenteringOverlay lines={geometry.centeringLines} />
            {EDITABLE_LINES.map(line => (
              <LineHandle
                key={line.label}
                {...props}
                line={line}
                imageSize={imageSize}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    flex: 1,
    padding: SPACING.md,
    backgroundColor: FIXED_COLORS.photoBackground,
  },
  viewport: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  image: {position: 'absolute'},
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    margin: -MIN_TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedKnob: {
    boxShadow: `0 0 0 2px ${FIXED_COLORS.photoBackground}, 0 0 0 5px ${FIXED_COLORS.onDark}`,
  },
});
