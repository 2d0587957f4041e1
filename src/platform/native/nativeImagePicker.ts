import {launchImageLibrary} from 'react-native-image-picker';
import type {ImagePicker} from '../Photo';

export const nativeImagePicker: ImagePicker = {
  async pickPhotos({maxCount}) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Any lower quality, or a maximum size, makes the library re-encode the photo.
      quality: 1,
    });
    if (errorCode !== undefined) {
      throw new Error(
        `Image picker failed with errorCode=${errorCode}: ${errorMessage}`,
      );
    }
    return assets.flatMap(({uri, type, width, height, fileSize}) =>
      uri === undefined
        ? []
        : {
            uri,
            mimeType: type ?? 'image/jpeg',
            pixelSize: width && height && width > 0 ? {width, height} : null,
            sizeBytes: fileSize ?? null,
          },
    );
  },
};
