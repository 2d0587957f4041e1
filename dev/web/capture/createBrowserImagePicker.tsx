import type {ImagePicker} from '../../../src/platform';
import type {OverlayHost} from '../../overlay/createOverlayHost';
import {createPhoto} from './browserPhoto';
import {PhotoPickerSheet, type PhotoSource} from './PhotoPickerSheet';

async function readSource(source: PhotoSource): Promise<Blob> {
  return typeof source === 'string' ? (await fetch(source)).blob() : source;
}

export function createBrowserImagePicker({
  showOverlay,
}: OverlayHost): ImagePicker {
  return {
    async pickPhotos({maxCount}) {
      const sources = await showOverlay<PhotoSource[]>(close => (
        <PhotoPickerSheet maxCount={maxCount} onClose={close} />
      ));
      return Promise.all(
        (sources ?? [])
          .slice(0, maxCount)
          .map(source => readSource(source).then(createPhoto)),
      );
    },
  };
}
