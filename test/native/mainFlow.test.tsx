/** The whole app with its native adapters, on real files, SQLite and the server. Only the native libraries and the analyzer are stand-ins. */
import {createLibraryFile, readFileUri} from './support/nativeLibraries';
import {afterAll, beforeAll, expect, jest, test} from '@jest/globals';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {
  configure,
  renderAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {timeoutManager} from '@tanstack/react-query';
import {generatePDF} from 'react-native-html-to-pdf';
import ImageCropPicker from 'react-native-image-crop-picker';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';
import {App} from '../../App';
import {nativeAdapters} from '../../src/platform/native/nativeAdapters';
import {unavailableBilling} from '../../src/platform/unavailableBilling';
import type {TestServer} from '../support/startTestServer';
import {installSqliteModule} from './support/installSqliteModule';
import {capturePhotoToFile} from './support/visionCameraStandIn';

configure({asyncUtilTimeout: 60_000});

// The query cache's five-minute timers would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

let server: TestServer;

beforeAll(async () => {
  const {startTestServer} = await globalThis.importOutsideJest(
    '../../support/startTestServer.ts',
  );
  const {createJpeg} = await globalThis.importOutsideJest(
    '../../support/factories.ts',
  );
  server = await startTestServer();
  await installSqliteModule();

  const size = {width: 1500, height: 2100};
  const jpeg = await createJpeg(size);
  capturePhotoToFile.mockResolvedValue({
    filePath: createLibraryFile(jpeg).path,
  });
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({assets: [{uri: createLibraryFile(jpeg).uri, ...size}]});
  jest
    .mocked(ImageCropPicker.openCropper)
    .mockImplementation(async ({path}) => ({
      path: createLibraryFile(readFileUri(path)).path,
      mime: 'image/jpeg',
      size: jpeg.length,
      ...size,
    }));
  jest.mocked(generatePDF).mockImplementation(async ({html}) => ({
    filePath: createLibraryFile(html).path,
  }));

  const sourceUri = 'content://documents/7';
  const localUri = createLibraryFile(
    'Name,Set,Year\nDarius Whitlock,Hoops,1991\n',
  ).uri;
  jest
    .mocked(pick)
    .mockResolvedValue([{uri: sourceUri, name: 'My cards.csv', size: null}]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{status: 'success', sourceUri, localUri}]);
});

afterAll(() => server.close());

async function pressButton(name: string | RegExp) {
  await userEvent.press(
    await screen.findByRole('button', {name, disabled: false}),
  );
}

test('a new user grades, saves, exports and imports cards', async () => {
  await renderAsync(
    <App
      platform={{
        ...nativeAdapters,
        apiUrl: server.url,
        billing: unavailableBilling,
      }}
    />,
  );
  await pressButton('Start without an account');
  await screen.findByText(/2 of 2 left/);

  await pressButton(/^Full grade/);
  await pressButton('Take photo');
  await screen.findByText('Back of card');
  await pressButton('Library');
  expect(
    await screen.findByLabelText(/^Overall grade [\d.]+ out of 10/),
  ).toBeOnTheScreen();
  expect(server.analyzer.requests).toHaveLength(1);

  await pressButton('Save to collection');
  await pressButton('Save');
  await pressButton('Export');
  await pressButton(/^PDF report/);
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const [{url, type}] = jest.mocked(Share.open).mock.lastCall!;
  expect(type).toBe('application/pdf');
  expect(url).toMatch(/Michael-Jordan\.pdf$/);
  expect(readFileUri(url!).toString()).toContain('data:image/jpeg;base64,');

  await userEvent.press(await screen.findByLabelText('Back'));
  await pressButton('Collection');
  expect(await screen.findByText('Michael Jordan')).toBeOnTheScreen();

  await pressButton('Account');
  await pressButton(/^Import cards/);
  await pressButton(/^Choose/);
  await pressButton('Import 1 card');
  await pressButton('View collection');
  expect(await screen.findByText('Darius Whitlock')).toBeOnTheScreen();
  expect(screen.getByText('Michael Jordan')).toBeOnTheScreen();
});
