import {moveFile} from '@dr.pogodin/react-native-fs';
import ImageCropPicker from 'react-native-image-crop-picker';
import {type Cropper, PHOTO_JPEG_QUALITY} from '../Photo';
import {convertPathToUri, convertUriToPath} from './fileUris';
import {createTemporaryPath} from './nativeFileSystem';

export const nativeCropper: Cropper = {
  async cropPhoto(photo, {title, confirmLabel, cancelLabel}) {
    try {
      const {path, mime, width, height, size} =
        await ImageCropPicker.openCropper({
          mediaType: 'photo',
          path: photo.uri,
          // Zero disables resampling, whose iOS default is 200 x 200. iOS needs this library's file in patches/.
          width: 0,
          height: 0,
          compressImageQuality: PHOTO_JPEG_QUALITY,
          freeStyleCropEnabled: true,
          enableRotationGesture: true,
          cropperToolbarTitle: `${title}, with a margin`,
          cropperChooseText: confirmLabel,
          cropperCancelText: cancelLabel,
        });
      // iOS returns a path. Android returns a URI in external storage, where the file would stay until uninstallation.
      const temporaryPath = `${createTemporaryPath()}.jpg`;
      await moveFile(convertUriToPath(path), temporaryPath);
      return {
        uri: convertPathToUri(temporaryPath),
        mimeType: mime,
        pixelSize: {width, height},
        sizeBytes: size,
      };
    } catch (error) {
      if ((error as {code?: string}).code === 'E_PICKER_CANCELLED') {
        return null;
      }
      throw error;
    }
  },
};
