import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import {Image, StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {CameraProps, CameraStatus} from '../Camera';
import {PHOTO_JPEG_QUALITY} from '../Photo';

/** useCameraDevice returns undefined both while it loads and when there is no rear camera. */
const DEVICE_DISCOVERY_TIMEOUT_MS = 3000;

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
  const hasTorch = device?.hasTorch ?? false;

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
      const uri = `file://${filePath}`;
      return {
        uri,
        mimeType: 'image/jpeg',
        pixelSize: await Image.getSize(uri),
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
