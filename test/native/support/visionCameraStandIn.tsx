import {jest} from '@jest/globals';
import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {View} from 'react-native';
import type {CameraRef, CameraViewProps} from 'react-native-vision-camera';

export const REAR_CAMERA = {hasTorch: true, supportsFocusMetering: true};
export const CommonResolutions = {UHD_4_3: {width: 3024, height: 4032}};

export const controller = {
  maxZoom: 10,
  setZoom: jest.fn(async (_zoom: number) => {}),
};
export const capturePhotoToFile = jest.fn<() => Promise<{filePath: string}>>();
export const startSession = jest.fn(async () => {});
export const useCameraDevice = jest.fn(
  (): typeof REAR_CAMERA | undefined => REAR_CAMERA,
);

export function usePhotoOutput() {
  return {capturePhotoToFile};
}

export function Camera({ref, ...props}: CameraViewProps) {
  if (props.enableNativeZoomGesture && props.zoom !== undefined) {
    throw new Error('The library refuses zoom with enableNativeZoomGesture');
  }
  useImperativeHandle(ref, () => ({controller}) as unknown as CameraRef);
  const updateSession = useEffectEvent((isActive: boolean) =>
    isActive
      ? startSession().then(props.onStarted, props.onError)
      : props.onStopped?.(),
  );
  useEffect(() => {
    updateSession(props.isActive);
  }, [props.isActive]);
  return <View testID="camera" {...props} />;
}
