import {noop} from 'es-toolkit';
import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {Platform, StyleSheet, useWindowDimensions} from 'react-native';
import {
  Camera,
  type CameraRef,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {CameraProps, CameraStatus} from '../Camera';
import {computeGuideZoom} from '../cameraGeometry';
import {PHOTO_JPEG_QUALITY, type PixelSize} from '../Photo';
import {convertPathToUri} from './fileUris';

/** useCameraDevice returns undefined both while it loads and when there is no rear camera. */
const DEVICE_DISCOVERY_TIMEOUT_MS = 3000;
/** The library does not report it. Recent iPhone Pro models have the longest, about 200 mm. */
const MIN_FOCUS_DISTANCE_MM = Platform.OS === 'ios' ? 200 : 150;
/** Keeps a card that slightly overfills the guide in focus. */
const FOCUS_DISTANCE_MARGIN = 1.05;

export function NativeCamera({
  ref,
  isActive,
  isTorchOn,
  onStatusChange,
}: CameraProps): ReactElement | null {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.UHD_4_3,
    containerFormat: 'jpeg',
    quality: PHOTO_JPEG_QUALITY,
    qualityPrioritization: 'quality',
  });
  const [state, setState] = useState<CameraStatus['state']>('starting');
  const [viewSize, setViewSize] = useState<PixelSize | null>(null);
  const cameraRef = useRef<CameraRef>(null);
  const windowSize = useWindowDimensions();
  const hasTorch = device?.hasTorch ?? false;
  const guideZoom =
    viewSize &&
    computeGuideZoom(viewSize, {
      distanceMm: MIN_FOCUS_DISTANCE_MM * FOCUS_DISTANCE_MARGIN,
      isLandscape: windowSize.width > windowSize.height,
    });

  // The `zoom` prop excludes the pinch gesture, and Android resets the zoom whenever the session stops.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (state === 'ready' && controller && guideZoom) {
      controller.setZoom(Math.min(guideZoom, controller.maxZoom)).catch(noop);
    }
  }, [state, guideZoom]);

  useEffect(() => {
    onStatusChange(state === 'ready' ? {state, hasTorch} : {state});
  }, [state, hasTorch, onStatusChange]);

  useEffect(() => {
    if (device === undefined) {
      const timer = setTimeout(
        () => setState('unavailable'),
        DEVICE_DISCOVERY_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [device]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile(
        {flashMode: 'off'},
        {},
      );
      return {
        uri: convertPathToUri(filePath),
        mimeType: 'image/jpeg',
        pixelSize: null,
        sizeBytes: null,
      };
    },
  }));

  if (device === undefined) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      ref={cameraRef}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // A phone held flat above a table has no reliable device orientation.
      orientationSource="interface"
      torchMode={hasTorch && state === 'ready' ? torchMode : undefined}
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      enableNativeZoomGesture
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      onLayout={event => setViewSize(event.nativeEvent.layout)}
      onStarted={() => setState('ready')}
      onStopped={() =>
        setState(current => (current === 'ready' ? 'starting' : current))
      }
      // A running session survives an error such as a refused torch request.
      onError={() =>
        setState(current => (current === 'ready' ? current : 'unavailable'))
      }
    />
  );
}
