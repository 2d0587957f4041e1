import type {BoundingBox} from '@mintgauge/core';
import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Image, StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {FIXED_COLORS, SPACING} from '../../theme';
import {AppIconButton} from '../shared';
import {
  clampTransform,
  computeRegionTransform,
  computeZoomLayout,
  MAX_SCALE,
  scaleTransform,
  type Size,
} from './zoomGeometry';

const BUTTON_ZOOM_FACTOR = 2;
const DOUBLE_TAP_ZOOM_FACTOR = 3;
const DOUBLE_TAP_MAX_DISTANCE = 20;
/** Native decoders downsample to the layout size, so the image is laid out larger and scaled down. */
const OVERSAMPLING_FACTOR = 2;

interface ZoomableImageProps {
  uri: string;
  /** The accessible name of the image. */
  label: string;
  aspectRatio: number;
  /** The view moves to this region whenever its identity changes; null shows the whole image. */
  focusRegion: BoundingBox | null;
  /** Overlays. Their parent follows the image's bounds, so lines and labels keep their size at any scale. */
  children?: ReactNode;
}

function ZoomCanvas({
  viewport,
  uri,
  label,
  aspectRatio,
  focusRegion,
  children,
}: ZoomableImageProps & {viewport: Size}): ReactElement {
  const layout = useMemo(
    () => computeZoomLayout(viewport, aspectRatio),
    [viewport, aspectRatio],
  );
  const {content} = layout;
  const centerX = viewport.width / 2;
  const centerY = viewport.height / 2;
  const transform = useSharedValue(computeRegionTransform(focusRegion, layout));

  useEffect(() => {
    transform.set(withTiming(computeRegionTransform(focusRegion, layout)));
  }, [focusRegion, layout, transform]);

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      transform.set(
        scaleTransform(
          transform.get(),
          layout,
          scaleChange,
          focalX - centerX,
          focalY - centerY,
        ),
      );
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {scale, x, y} = transform.get();
      transform.set(
        clampTransform({scale, x: x + changeX, y: y + changeY}, layout),
      );
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      const factor =
        transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_ZOOM_FACTOR;
      transform.set(
        withTiming(
          scaleTransform(
            transform.get(),
            layout,
            factor,
            x - centerX,
            y - centerY,
          ),
        ),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const imageStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    return {
      transform: [
        {translateX: x},
        {translateY: y},
        {scale: scale / OVERSAMPLING_FACTOR},
      ],
    };
  }, [transform]);
  const overlayStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    const width = content.width * scale;
    const height = content.height * scale;
    return {
      width,
      height,
      left: centerX + x - width / 2,
      top: centerY + y - height / 2,
    };
  }, [transform, content, centerX, centerY]);

  const zoomBy = (factor: number): void =>
    transform.set(withTiming(scaleTransform(transform.get(), layout, factor)));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.canvas}>
          <Animated.View style={[styles.layer, imageStyle]}>
            <Image
              source={{uri}}
              accessible
              aria-label={label}
              resizeMode="contain"
              style={{
                width: content.width * OVERSAMPLING_FACTOR,
                height: content.height * OVERSAMPLING_FACTOR,
              }}
            />
          </Animated.View>
          <Animated.View style={[styles.layer, overlayStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButtons}>
        <AppIconButton
          icon="plus"
          label="Zoom in"
          color="onDark"
          isRepeatable
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
          style={styles.zoomButton}
        />
        <AppIconButton
          icon="minus"
          label="Zoom out"
          color="onDark"
          isRepeatable
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
          style={styles.zoomButton}
        />
      </View>
    </>
  );
}

/** An image that fills its parent and zooms by pinch, double tap or buttons. */
export function ZoomableImage(props: ZoomableImageProps): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);
  const handleLayout = ({nativeEvent}: LayoutChangeEvent): void => {
    const {width, height} = nativeEvent.layout;
    setViewport(width > 0 && height > 0 ? {width, height} : null);
  };
  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      {viewport && <ZoomCanvas {...props} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, backgroundColor: FIXED_COLORS.photoBackground},
  canvas: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  layer: {position: 'absolute'},
  zoomButtons: {
    position: 'absolute',
    flexDirection: 'row-reverse',
    right: SPACING.md,
    bottom: SPACING.md,
    gap: SPACING.sm,
  },
  zoomButton: {
    borderWidth: 1,
    borderColor: FIXED_COLORS.borderOnDark,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
