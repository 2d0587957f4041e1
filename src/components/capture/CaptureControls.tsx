import type {PropsWithChildren, ReactElement} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN, FIXED_COLORS, SPACING} from '../../theme';
import {AppIcon, AppText, Touchable} from '../shared';

interface SideControlProps {
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

/** A round, captioned control beside the shutter. Its child is an icon or a thumbnail. */
export function SideControl({
  label,
  isDisabled,
  onPress,
  children,
}: PropsWithChildren<SideControlProps>): ReactElement {
  return (
    <Touchable
      isRepeatable
      aria-label={label}
      disabled={isDisabled}
      style={styles.sideControl}
      onPress={onPress}>
      <View style={styles.sideControlFace}>{children}</View>
      <AppText variant="label" color="onDark" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function RetakeFrontControl({
  uri,
  ...controlProps
}: Omit<SideControlProps, 'label'> & {uri: string}): ReactElement {
  return (
    <SideControl label="Retake front" {...controlProps}>
      <Image source={{uri}} style={StyleSheet.absoluteFill} />
    </SideControl>
  );
}

interface CaptureControlsProps {
  isCameraReady: boolean;
  /** Disables the controls, which have no other double-tap guard. */
  isBusy: boolean;
  onTakePhoto(): void;
  onOpenLibrary(): void;
}

/** The library control and the shutter. Children go to the right of the shutter. */
export function CaptureControls({
  isCameraReady,
  isBusy,
  onTakePhoto,
  onOpenLibrary,
  children,
}: PropsWithChildren<CaptureControlsProps>): ReactElement {
  return (
    <View style={styles.controls}>
      <View style={styles.slot}>
        <SideControl
          label="Library"
          isDisabled={isBusy}
          onPress={onOpenLibrary}>
          <AppIcon name="image-multiple-outline" color="onDark" />
        </SideControl>
      </View>
      <Touchable
        isRepeatable
        aria-label="Take photo"
        disabled={isBusy || !isCameraReady}
        style={styles.shutterRing}
        onPress={onTakePhoto}>
        <View style={styles.shutterFace}>
          {isBusy && (
            <ActivityIndicator
              aria-hidden
              color={FIXED_COLORS.photoBackground}
            />
          )}
        </View>
      </Touchable>
      <View style={styles.slot}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.lg,
  },
  slot: {flex: 1, alignItems: 'center'},
  sideControl: {alignItems: 'center', gap: SPACING.xs},
  sideControlFace: {
    width: 48,
    height: 48,
    borderRadius: 24,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.controlOnDark,
  },
  shutterRing: {
    padding: SPACING.xs,
    borderWidth: 4,
    borderRadius: 40,
    borderColor: FIXED_COLORS.onDark,
  },
  shutterFace: {
    width: 60,
    height: 60,
    borderRadius: 30,
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.onDark,
  },
});
