import {type CSSProperties, type ReactElement, useState} from 'react';
import Cropper, {type Area} from 'react-easy-crop';
import {StyleSheet, View} from 'react-native';
import {
  AppButton,
  AppIconButton,
  AppText,
} from '../../../src/components/shared';
import type {CropOptions, PixelSize} from '../../../src/platform';
import {FIXED_COLORS, MIN_TOUCH_TARGET, SPACING} from '../../../src/theme';

const MAX_ZOOM = 3;
const MAX_TILT_DEGREES = 20;

export interface CropSelection {
  /** In pixels of the photo. */
  area: Area;
  rotationDegrees: number;
}

interface CropEditorProps extends CropOptions {
  uri: string;
  pixelSize: PixelSize;
  onClose(selection: CropSelection | 'unchanged' | null): void;
}

interface SliderProps {
  label: string;
  min: number;
  max: number;
  step: number;
  value: number;
  onChange(value: number): void;
}

function Slider({label, onChange, ...range}: SliderProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="strong" color="onDark" style={styles.sliderLabel}>
        {label}
      </AppText>
      <input
        {...range}
        type="range"
        aria-label={label}
        style={SLIDER_STYLE}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </View>
  );
}

export function CropEditor({
  uri,
  pixelSize: {width, height},
  title,
  confirmLabel,
  cancelLabel,
  onClose,
}: CropEditorProps): ReactElement {
  const [offset, setOffset] = useState({x: 0, y: 0});
  const [zoom, setZoom] = useState(1);
  const [tiltDegrees, setTiltDegrees] = useState(0);
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  const [area, setArea] = useState<Area | null>(null);
  const rotationDegrees = quarterTurnCount * 90 + tiltDegrees;
  const isChanged = area !== null && (zoom !== 1 || rotationDegrees !== 0);

  return (
    <View style={styles.editor}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="header" color="onDark" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="onDarkSecondary">
            Leave a margin all around: the edges get graded.
          </AppText>
        </View>
        <AppIconButton
          isRepeatable
          icon="rotate-right"
          label="Rotate a quarter turn"
          color="onDark"
          onPress={() => setQuarterTurnCount((quarterTurnCount + 1) % 4)}
        />
      </View>
      <View style={styles.canvas}>
        <Cropper
          image={uri}
          aspect={quarterTurnCount % 2 === 0 ? width / height : height / width}
          crop={offset}
          zoom={zoom}
          maxZoom={MAX_ZOOM}
          rotation={rotationDegrees}
          keepImageInCropAreaWhenRotated={tiltDegrees !== 0}
          onCropChange={setOffset}
          onZoomChange={setZoom}
          onCropAreaChange={(_percentages, pixels) => setArea(pixels)}
        />
      </View>
      <Slider
        label="Zoom"
        min={1}
        max={MAX_ZOOM}
        step={0.01}
        value={zoom}
        onChange={setZoom}
      />
      <Slider
        label="Straighten"
        min={-MAX_TILT_DEGREES}
        max={MAX_TILT_DEGREES}
        step={0.5}
        value={tiltDegrees}
        onChange={setTiltDegrees}
      />
      <View style={[styles.row, styles.actions]}>
        <AppButton
          variant="onDark"
          label={cancelLabel}
          style={styles.fill}
          onPress={() => onClose(null)}
        />
        <AppButton
          label={confirmLabel}
          style={styles.fill}
          onPress={() =>
            onClose(isChanged ? {area, rotationDegrees} : 'unchanged')
          }
        />
      </View>
    </View>
  );
}

const SLIDER_STYLE: CSSProperties = {
  flex: 1,
  height: MIN_TOUCH_TARGET,
  margin: 0,
  accentColor: FIXED_COLORS.mint,
};

const styles = StyleSheet.create({
  editor: {
    flex: 1,
    padding: SPACING.lg,
    backgroundColor: FIXED_COLORS.photoBackground,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
  canvas: {flex: 1, marginVertical: SPACING.md},
  sliderLabel: {width: 80},
  actions: {marginTop: SPACING.sm},
});
