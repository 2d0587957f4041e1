import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {nativeAdapters} from './src/platform/native/nativeAdapters';
import {unavailableBilling} from './src/platform/unavailableBilling';

const platform = {
  ...nativeAdapters,
  apiUrl: process.env.MINTGAUGE_API_URL.replace(/\/$/, ''),
  billing: unavailableBilling,
};

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
