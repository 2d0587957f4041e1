import {createLibraryFile, readFileUri} from './support/nativeLibraries';
import {existsSync} from 'node:fs';
import {afterEach, describe, expect, jest, test} from '@jest/globals';
import {Platform} from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {check, request} from 'react-native-permissions';
import {nativeAdapters} from '../../src/platform/native/nativeAdapters';

const {cropper, imagePicker, permissions} = nativeAdapters;

afterEach(() => {
  Platform.OS = 'ios';
});

describe('image picker', () => {
  const launchPicker = jest.mocked(launchImageLibrary);

  test('returns no photos when cancelled', async () => {
    launchPicker.mockResolvedValueOnce({didCancel: true});
    expect(await imagePicker.pickPhotos({maxCount: 2})).toEqual([]);
  });

  test('throws for a result that carries an error code', async () => {
    launchPicker.mockResolvedValueOnce({errorCode: 'others'});
    await expect(imagePicker.pickPhotos({maxCount: 2})).rejects.toThrow(
      'errorCode=others',
    );
  });

  test('normalizes types and sizes, and drops photos beyond maxCount', async () => {
    launchPicker.mockResolvedValueOnce({
      assets: [
        {
          uri: 'file:///1.jpg',
          type: 'image/jpg',
          width: 3024,
          height: 4032,
          fileSize: 9,
        },
        {uri: 'file:///2.heic', type: 'image/heic', width: -1, height: -1},
        {uri: 'file:///3.jpg'},
      ],
    });
    expect(await imagePicker.pickPhotos({maxCount: 2})).toEqual([
      {
        uri: 'file:///1.jpg',
        mimeType: 'image/jpeg',
        pixelSize: {width: 3024, height: 4032},
        sizeBytes: 9,
      },
      {
        uri: 'file:///2.heic',
        mimeType: 'image/heic',
        pixelSize: null,
        sizeBytes: null,
      },
    ]);
  });

  test.each([
    ['ios', 1000],
    ['android', 100],
  ] as const)(
    'on %s, requests at most %d photos at full quality',
    async (os, selectionLimit) => {
      Platform.OS = os;
      launchPicker.mockResolvedValueOnce({didCancel: true});
      await imagePicker.pickPhotos({maxCount: 1000});
      expect(launchPicker).toHaveBeenLastCalledWith(
        expect.objectContaining({selectionLimit, quality: 1}),
      );
    },
  );
});

describe('cropper', () => {
  const openCropper = jest.mocked(ImageCropPicker.openCropper);
  const cropPhoto = () =>
    cropper.cropPhoto(
      {
        uri: 'file:///photo.jpg',
        mimeType: 'image/jpeg',
        pixelSize: null,
        sizeBytes: null,
      },
      {
        title: 'Crop the front',
        confirmLabel: 'Use photo',
        cancelLabel: 'Retake',
      },
    );

  test.each(['path', 'uri'] as const)(
    'moves a result given as a %s to temporary storage',
    async form => {
      const file = createLibraryFile('cropped');
      openCropper.mockResolvedValueOnce({
        path: file[form],
        mime: 'image/jpeg',
        width: 2000,
        height: 2800,
        size: 7,
      });

      const photo = await cropPhoto();

      expect(photo).toMatchObject({
        pixelSize: {width: 2000, height: 2800},
        sizeBytes: 7,
      });
      expect(readFileUri(photo!.uri).toString()).toBe('cropped');
      expect(existsSync(file.path)).toBe(false);
      expect(openCropper).toHaveBeenLastCalledWith(
        expect.objectContaining({width: 0, height: 0}),
      );
    },
  );

  test('returns null when cancelled', async () => {
    openCropper.mockRejectedValueOnce({code: 'E_PICKER_CANCELLED'});
    expect(await cropPhoto()).toBeNull();
  });

  test('rethrows any other error', async () => {
    openCropper.mockRejectedValueOnce({code: 'E_NO_IMAGE_DATA_FOUND'});
    await expect(cropPhoto()).rejects.toEqual({code: 'E_NO_IMAGE_DATA_FOUND'});
  });
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)(
  'camera permission status %s gives %s',
  async (status, expected) => {
    jest.mocked(check).mockResolvedValueOnce(status);
    jest.mocked(request).mockResolvedValueOnce(status);
    expect(await permissions.checkCamera()).toBe(expected);
    expect(await permissions.requestCamera()).toBe(expected);
  },
);
