import ImageCropPicker from 'react-native-image-crop-picker';
import {type Cropper, PHOTO_JPEG_QUALITY} from '../Photo';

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
      return {
        // iOS returns a path and Android a URI.
        uri: path.startsWith('/') ? `file://${path}` : path,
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
