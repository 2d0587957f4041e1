import {Text} from 'react-native-paper';
import type {Permissions} from '../../../src/platform';
import type {OverlayHost} from '../../overlay/createOverlayHost';
import {OverlaySheet} from '../../overlay/OverlaySheet';
import {openCameraStream, stopCameraStream} from './BrowserCamera';

async function isCameraGranted(): Promise<boolean> {
  const {state} = await navigator.permissions.query({name: 'camera'});
  return state === 'granted';
}

export function createBrowserPermissions({
  showOverlay,
}: OverlayHost): Permissions {
  return {
    checkCamera: async () => ((await isCameraGranted()) ? 'granted' : 'denied'),
    async requestCamera() {
      try {
        if (!(await isCameraGranted())) {
          stopCameraStream(await openCameraStream());
        }
        return 'granted';
      } catch (error) {
        return (error as Error).name === 'NotAllowedError'
          ? 'denied'
          : 'unavailable';
      }
    },
    // A page cannot open the browser's settings.
    async openSettings() {
      await showOverlay(close => (
        <OverlaySheet title="Camera settings" onClose={() => close(null)}>
          <Text variant="bodyLarge">
            Select the icon to the left of your browser's address bar, allow the
            camera for this site, then close this message.
          </Text>
        </OverlaySheet>
      ));
    },
  };
}
