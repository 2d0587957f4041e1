import {AppRegistry, Platform} from 'react-native';
import {App} from '../App';
import {name as appName} from '../app.json';
import {nativeAdapters} from '../src/platform/native/nativeAdapters';
import {createFakeBilling} from './billing/createFakeBilling';
import {createOverlayHost} from './overlay/createOverlayHost';

/** The address of the development computer's loopback interface in the Android emulator and the iOS simulator. */
const DEVELOPMENT_HOST = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';

const overlayHost = createOverlayHost();
const platform = {
  ...nativeAdapters,
  apiUrl: process.env.MINTGAUGE_API_URL || `http://${DEVELOPMENT_HOST}:3000`,
  billing: createFakeBilling(nativeAdapters.keyValueStorage, overlayHost),
  Overlay: overlayHost.Overlay,
};

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
