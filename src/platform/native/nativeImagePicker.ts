import {Platform} from 'react-native';
import {type Asset, launchImageLibrary} from 'react-native-image-picker';
import type {ImagePicker, Photo} from '../Photo';

/** MediaStore.getPickImagesMaxLimit(). A higher limit throws in native code, which crashes the app. */
const MAX_ANDROID_SELECTION_COUNT = 100;

function parseAsset({
  uri,
  type,
  width = 0,
  height = 0,
  fileSize,
}: Asset): Photo[] {
  if (uri === undefined) {
    return [];
  }
  return [
    {
      uri,
      // iOS reports the unregistered type "image/jpg".
      mimeType: !type || type === 'image/jpg' ? 'image/jpeg' : type,
      // An undecodable file measures 0 on iOS and -1 on Android.
      pixelSize: width > 0 && height > 0 ? {width, height} : null,
      sizeBytes: fileSize ?? null,
    },
  ];
}

export const nativeImagePicker: ImagePicker = {
  async pickPhotos({maxCount}) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit:
        Platform.OS === 'android'
          ? Math.min(maxCount, MAX_ANDROID_SELECTION_COUNT)
          : maxCount,
      // Any lower quality, or a maximum size, makes the library re-encode the photo.
      quality: 1,
      // Converts HEIC and RAW to full-size JPEG. The library would otherwise label their bytes as JPEG on iOS.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode !== undefined) {
      throw new Error(
        `Image picker failed with errorCode=${errorCode}: ${errorMessage}`,
      );
    }
    // The document picker, which Android uses when it has no photo picker, ignores the limit.
    return assets.flatMap(parseAsset).slice(0, maxCount);
  },
};
