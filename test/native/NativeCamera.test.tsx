import {createLibraryFile, readFileUri} from './support/nativeLibraries';
import {afterEach, expect, jest, test} from '@jest/globals';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {createRef} from 'react';
import type {CameraHandle} from '../../src/platform';
import {NativeCamera} from '../../src/platform/native/NativeCamera';
import {
  capturePhotoToFile,
  controller,
  REAR_CAMERA,
  startSession,
  useCameraDevice,
} from './support/visionCameraStandIn';

const props = {
  ref: createRef<CameraHandle>(),
  isActive: true,
  isTorchOn: true,
  onStatusChange: jest.fn(),
};

function layOutPreview() {
  fireEvent(screen.getByTestId('camera'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 560}},
  });
}

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue(REAR_CAMERA);
  controller.maxZoom = 10;
});

test('returns the captured file as a URI', async () => {
  capturePhotoToFile.mockResolvedValueOnce({
    filePath: createLibraryFile('photo').path,
  });
  await renderAsync(<NativeCamera {...props} />);

  const photo = await props.ref.current!.takePhoto();

  expect(props.onStatusChange).toHaveBeenLastCalledWith({
    state: 'ready',
    hasTorch: true,
  });
  expect(readFileUri(photo.uri).toString()).toBe('photo');
});

test('sets the zoom and the torch again after the session restarts', async () => {
  await renderAsync(<NativeCamera {...props} />);
  layOutPreview();

  await screen.rerenderAsync(<NativeCamera {...props} isActive={false} />);
  expect(screen.getByTestId('camera').props.torchMode).toBeUndefined();
  await screen.rerenderAsync(<NativeCamera {...props} />);

  expect(screen.getByTestId('camera').props.torchMode).toBe('on');
  expect(controller.setZoom.mock.calls).toEqual([
    [expect.closeTo(2.53)],
    [expect.closeTo(2.53)],
  ]);
});

test('requests no torch or zoom that the camera lacks', async () => {
  useCameraDevice.mockReturnValue({...REAR_CAMERA, hasTorch: false});
  controller.maxZoom = 2;
  await renderAsync(<NativeCamera {...props} />);
  layOutPreview();

  expect(screen.getByTestId('camera').props.torchMode).toBeUndefined();
  expect(controller.setZoom).toHaveBeenCalledWith(2);
});

test('is unavailable when the session fails to start', async () => {
  startSession.mockRejectedValueOnce(new Error('Camera in use'));
  await renderAsync(<NativeCamera {...props} />);
  expect(props.onStatusChange).toHaveBeenLastCalledWith({state: 'unavailable'});
});

test('stays ready after an error in a running session', async () => {
  await renderAsync(<NativeCamera {...props} />);
  fireEvent(
    screen.getByTestId('camera'),
    'error',
    new Error('Torch is too hot'),
  );
  expect(props.onStatusChange).toHaveBeenLastCalledWith({
    state: 'ready',
    hasTorch: true,
  });
});

test('is unavailable without a rear camera', async () => {
  jest.useFakeTimers();
  useCameraDevice.mockReturnValue(undefined);
  await renderAsync(<NativeCamera {...props} />);
  expect(props.onStatusChange).toHaveBeenLastCalledWith({state: 'starting'});

  act(() => jest.runOnlyPendingTimers());

  expect(props.onStatusChange).toHaveBeenLastCalledWith({state: 'unavailable'});
});
