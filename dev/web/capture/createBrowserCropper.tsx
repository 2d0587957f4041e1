import type {Cropper, Photo} from '../../../src/platform';
import type {OverlayHost} from '../../overlay/createOverlayHost';
import {loadImage, renderPhoto} from './browserPhoto';
import {CropEditor, type CropSelection} from './CropEditor';

async function renderCrop(
  photo: Photo,
  {area, rotationDegrees}: CropSelection,
): Promise<Photo> {
  const image = (await loadImage(photo.uri))!;
  const {naturalWidth: width, naturalHeight: height} = image;
  const radians = (rotationDegrees * Math.PI) / 180;
  const cosine = Math.abs(Math.cos(radians));
  const sine = Math.abs(Math.sin(radians));
  return renderPhoto(area, context => {
    context.imageSmoothingQuality = 'high';
    // `area` is relative to the bounding box of the rotated image.
    context.translate(
      (width * cosine + height * sine) / 2 - area.x,
      (width * sine + height * cosine) / 2 - area.y,
    );
    context.rotate(radians);
    context.drawImage(image, -width / 2, -height / 2);
  });
}

export function createBrowserCropper({showOverlay}: OverlayHost): Cropper {
  return {
    async cropPhoto(photo, options) {
      const {uri, pixelSize} = photo;
      if (pixelSize === null) {
        // The browser cannot draw this format, so the server receives the file uncropped.
        return photo;
      }
      const selection = await showOverlay<CropSelection | 'unchanged'>(
        close => (
          <CropEditor
            {...options}
            uri={uri}
            pixelSize={pixelSize}
            onClose={close}
          />
        ),
      );
      return selection === 'unchanged'
        ? photo
        : selection && renderCrop(photo, selection);
    },
  };
}
