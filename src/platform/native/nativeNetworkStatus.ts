import NetInfo from '@react-native-community/netinfo';
import type {NetworkStatus} from '../Platform';

// On iOS the library would otherwise request a Google URL every minute, for a value that the app does not read.
NetInfo.configure({reachabilityShouldRun: () => false});

export const nativeNetworkStatus: NetworkStatus = {
  // isConnected is null while the state is unknown; a request then finds out.
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
