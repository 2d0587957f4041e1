import {expect, test} from '@jest/globals';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createFakeBilling} from '../../dev/billing/createFakeBilling';
import {createOverlayHost} from '../../dev/overlay/createOverlayHost';
import type {KeyValueStorage} from '../../src/platform';
import {AppearanceProvider} from '../../src/theme';

test.each([
  ['Complete purchase', 'purchased', 'restored'],
  ['Refuse payment', 'refused', 'not_found'],
  ['Close', 'cancelled', 'not_found'],
])(
  '"%s" in the native sandbox sheet gives status %s',
  async (buttonName, expectedStatus, expectedRestoreStatus) => {
    const items = new Map<string, string>();
    const overlayHost = createOverlayHost();
    const storage: KeyValueStorage = {
      getItem: async key => items.get(key) ?? null,
      async setItem(key, value) {
        items.set(key, value);
      },
      async removeItem(key) {
        items.delete(key);
      },
    };
    const billing = createFakeBilling(storage, overlayHost);
    const purchase = billing.purchase('basic');
    render(
      <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
        <AppearanceProvider storage={storage}>
          <overlayHost.Overlay />
        </AppearanceProvider>
      </SafeAreaInsetsContext>,
    );
    await act(async () => {});
    const button = screen.getByRole('button', {name: buttonName});

    await act(async () => fireEvent.press(button));

    expect((await purchase).status).toBe(expectedStatus);
    expect((await billing.restore()).status).toBe(expectedRestoreStatus);
  },
);
