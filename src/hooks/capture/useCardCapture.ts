import type {AnalysisKind} from '@mintgauge/core';
import {noop} from 'es-toolkit';
import {useEffect, useState} from 'react';
import {usePlatform} from '../../context/PlatformContext';
import {useUserServices} from '../../context/ServicesContext';
import type {Photo} from '../../platform';
import {getErrorMessage} from '../../services/api/errors';
import {useEnqueueJob} from '../useJobs';
import {findPhotoError} from './findPhotoError';

const SIDE_COUNT = 2;

const SOURCE_TEXTS = {
  camera: {
    cancelLabel: 'Retake',
    failureMessage: "Couldn't take the photo. Try again.",
  },
  library: {
    cancelLabel: 'Cancel',
    failureMessage: "Couldn't open that photo. Try another one.",
  },
};

interface CardCaptureOptions {
  kind: AnalysisKind;
  cardId?: string;
  /** A stored image to use as the front. If it cannot be loaded, the capture starts with the front. */
  frontImageId?: string;
  onJobCreated(jobId: string): void;
}

export interface CardCapture {
  /** The accepted photos: the front, then the back. */
  photos: Photo[];
  errorMessage: string | null;
  isBusy: boolean;
  addCameraPhoto(takePhoto: () => Promise<Photo>): Promise<void>;
  addLibraryPhotos(): Promise<void>;
  discardPhotos(): void;
  /** Enqueues the accepted photos. Accepting the back does so automatically. */
  submitPhotos(): void;
}

/** Collects a card's front and back, each validated and cropped, and enqueues their analysis. */
export function useCardCapture({
  kind,
  cardId,
  frontImageId,
  onJobCreated,
}: CardCaptureOptions): CardCapture {
  const {cropper, imagePicker} = usePlatform();
  const {imageCache} = useUserServices();
  const enqueueJob = useEnqueueJob();
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(frontImageId !== undefined);
  // After a failed submission, the next photo replaces the back.
  const keptPhotos = photos.slice(0, SIDE_COUNT - 1);

  useEffect(() => {
    if (frontImageId !== undefined) {
      void imageCache
        .getUri(frontImageId)
        .then(
          uri =>
            setPhotos([
              {uri, mimeType: 'image/jpeg', pixelSize: null, sizeBytes: null},
            ]),
          noop,
        )
        .finally(() => setIsAdding(false));
    }
  }, [imageCache, frontImageId]);

  function enqueuePhotos(jobPhotos: Photo[]): void {
    setErrorMessage(null);
    enqueueJob.mutate(
      {kind, cardId, photos: jobPhotos},
      {
        onSuccess: job => onJobCreated(job.id),
        onError: error => setErrorMessage(getErrorMessage(error)),
      },
    );
  }

  async function cropValidPhoto(
    photo: Photo,
    options: {title: string; cancelLabel: string},
  ): Promise<Photo | null> {
    const candidate =
      findPhotoError(photo) === null
        ? await cropper.cropPhoto(photo, {
            ...options,
            confirmLabel: 'Use photo',
          })
        : photo;
    const photoError = candidate && findPhotoError(candidate);
    setErrorMessage(photoError);
    return photoError === null ? candidate : null;
  }

  async function addPhotos(
    source: keyof typeof SOURCE_TEXTS,
    loadPhotos: () => Promise<Photo[]>,
  ): Promise<void> {
    const {cancelLabel, failureMessage} = SOURCE_TEXTS[source];
    setErrorMessage(null);
    setIsAdding(true);
    try {
      let acceptedPhotos = keptPhotos;
      for (const photo of await loadPhotos()) {
        const title =
          acceptedPhotos.length === 0 ? 'Crop the front' : 'Crop the back';
        const croppedPhoto = await cropValidPhoto(photo, {title, cancelLabel});
        if (croppedPhoto === null) {
          return;
        }
        acceptedPhotos = [...acceptedPhotos, croppedPhoto];
        setPhotos(acceptedPhotos);
      }
      if (acceptedPhotos.length === SIDE_COUNT) {
        enqueuePhotos(acceptedPhotos);
      }
    } catch {
      setErrorMessage(failureMessage);
    } finally {
      setIsAdding(false);
    }
  }

  return {
    photos,
    errorMessage,
    isBusy: isAdding || enqueueJob.isPending || enqueueJob.isSuccess,
    addCameraPhoto: takePhoto =>
      addPhotos('camera', async () => [await takePhoto()]),
    addLibraryPhotos: () =>
      addPhotos('library', () =>
        imagePicker.pickPhotos({maxCount: SIDE_COUNT - keptPhotos.length}),
      ),
    discardPhotos() {
      setPhotos([]);
      setErrorMessage(null);
    },
    submitPhotos: () => enqueuePhotos(photos),
  };
}
