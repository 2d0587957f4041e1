import {expect, test} from '@jest/globals';
import {NavigationContainer} from '@react-navigation/native';
import {render, screen, userEvent} from '@testing-library/react-native';
import {useEffect} from 'react';
import {Text} from 'react-native';
import {PlatformProvider} from '../../context/PlatformContext';
import {useCardCamera} from '../../hooks/capture/useCardCamera';
import type {CameraPermission, CameraProps, Platform} from '../../platform';
import {AppearanceProvider} from '../../theme';
import {CaptureHeader} from './CaptureHeader';
import {CardViewfinder} from './CardViewfinder';

const EMPTY_STORAGE = {
  getItem: async () => null,
  setItem: async () => {},
  removeItem: async () => {},
};

function FakeCamera({isTorchOn, onStatusChange}: CameraProps) {
  useEffect(
    () => onStatusChange({state: 'ready', hasTorch: true}),
    [onStatusChange],
  );
  return <Text>Preview, torch {isTorchOn ? 'on' : 'off'}</Text>;
}

function CameraScreen() {
  const camera = useCardCamera();
  return (
    <>
      <CaptureHeader title="" subtitle="" camera={camera} onClose={() => {}} />
      <CardViewfinder camera={camera} />
    </>
  );
}

/** Opening Settings grants the permission. */
function renderCameraScreen(initialPermission: CameraPermission) {
  let permission = initialPermission;
  const platform = {
    Camera: FakeCamera,
    permissions: {
      checkCamera: async () => permission,
      requestCamera: async () => permission,
      async openSettings() {
        permission = 'granted';
      },
    },
  } as Platform;
  render(
    <PlatformProvider platform={platform}>
      <AppearanceProvider storage={EMPTY_STORAGE}>
        <NavigationContainer>
          <CameraScreen />
        </NavigationContainer>
      </AppearanceProvider>
    </PlatformProvider>,
  );
}

test('starts the camera after the permission is granted in Settings', async () => {
  renderCameraScreen('denied');
  expect(await screen.findByText('Camera access is off')).toBeTruthy();
  expect(screen.queryByText(/Preview/)).toBeNull();

  await userEvent.press(screen.getByRole('button', {name: 'Open Settings'}));

  expect(await screen.findByText('Preview, torch off')).toBeTruthy();
  expect(screen.queryByText('Camera access is off')).toBeNull();
});

test('passes the torch state to a camera that has one', async () => {
  renderCameraScreen('granted');

  await userEvent.press(
    await screen.findByRole('button', {name: 'Turn torch on'}),
  );

  expect(screen.getByText('Preview, torch on')).toBeTruthy();
});
