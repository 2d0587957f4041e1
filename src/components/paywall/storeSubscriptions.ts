import {Linking, Platform} from 'react-native';
import {useSnackbar} from '../shared';

export const STORE =
  Platform.OS === 'android'
    ? {
        name: 'Google Play',
        subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
      }
    : {
        name: 'the App Store',
        subscriptionsUrl: 'https://apps.apple.com/account/subscriptions/',
      };

/** Returns a function that opens the store's page for cancelling a subscription. */
export function useOpenStoreSubscriptions(): () => Promise<void> {
  const showSnackbar = useSnackbar();
  return () =>
    Linking.openURL(STORE.subscriptionsUrl).catch(() =>
      showSnackbar(
        `Open ${STORE.name}, then your account, then Subscriptions.`,
      ),
    );
}
