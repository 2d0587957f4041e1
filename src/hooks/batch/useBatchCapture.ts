import type {AnalysisKind} from '@mintgauge/core';
import {useState} from 'react';
import {usePlatform} from '../../context/PlatformContext';
import {useUserServices} from '../../context/ServicesContext';
import type {Photo} from '../../platform';
import {getErrorMessage} from '../../services/api/errors';
import type {BatchSettings} from '../../services/jobs/groupScans';
import {formatCount} from '../../utils/formatters';
import {findPhotoError} from '../capture/findPhotoError';
import {type PairedPhotos, pairPhotos} from './pairPhotos';

/** Both sides of 500 cards. The system's picker may allow fewer at a time. */
const MAX_PICKED_PHOTO_COUNT = 1000;

export interface BatchCapture {
  /** The front that waits for its back. */
  frontPhoto: Photo | null;
  /** Picked pairs that wait for the user's confirmation. */
  pickedPairs: PairedPhotos | null;
  errorMessage: string | null;
  isBusy: boolean;
  addCameraPhoto(takePhoto: () => Promise<Photo>): Promise<void>;
  addLibraryPhotos(): Promise<void>;
  confirmPairs(pairs: PairedPhotos, kind: AnalysisKind): Promise<void>;
  cancelPairs(): void;
  discardFront(): void;
}

/** Turns photos into the jobs of a batch, with no crop step and no wait for an analysis. */
export function useBatchCapture({
  batchId,
  kind,
  hasBacks,
}: BatchSettings): BatchCapture {
  const {imagePicker} = usePlatform();
  const {jobQueue} = useUserServices();
  const [frontPhoto, setFrontPhoto] = useState<Photo | null>(null);
  const [pickedPairs, setPickedPairs] = useState<PairedPhotos | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  function pairWithFront(photos: Photo[]): PairedPhotos {
    return pairPhotos(frontPhoto ? [frontPhoto, ...photos] : photos, hasBacks);
  }

  async function enqueueCards(
    pairs: PairedPhotos,
    jobKind: AnalysisKind,
  ): Promise<void> {
    for (const [index, photos] of pairs.photoSets.entries()) {
      try {
        await jobQueue.enqueueJob({kind: jobKind, photos, batchId});
        setFrontPhoto(null);
      } catch (error) {
        const countText = formatCount(pairs.photoSets.length - index, 'card');
        setErrorMessage(`${countText} not added. ${getErrorMessage(error)}`);
        return;
      }
    }
    setFrontPhoto(pairs.unpairedFront);
    setErrorMessage(pairs.errorMessage);
  }

  async function runStep(
    failureMessage: string,
    step: () => Promise<void>,
  ): Promise<void> {
    setErrorMessage(null);
    setIsBusy(true);
    await step().catch(() => setErrorMessage(failureMessage));
    setIsBusy(false);
  }

  return {
    frontPhoto,
    pickedPairs,
    errorMessage,
    isBusy,
    addCameraPhoto: takePhoto =>
      runStep("Couldn't take the photo. Try again.", async () => {
        const photo = await takePhoto();
        const photoError = findPhotoError(photo);
        if (photoError) {
          setErrorMessage(photoError);
        } else {
          await enqueueCards(pairWithFront([photo]), kind);
        }
      }),
    addLibraryPhotos: () =>
      runStep("Couldn't open those photos. Try again.", async () => {
        const pairs = pairWithFront(
          await imagePicker.pickPhotos({maxCount: MAX_PICKED_PHOTO_COUNT}),
        );
        if (hasBacks && pairs.photoSets.length > 0) {
          setPickedPairs(pairs);
        } else {
          await enqueueCards(pairs, kind);
        }
      }),
    confirmPairs(pairs, jobKind) {
      setPickedPairs(null);
      setIsBusy(true);
      return enqueueCards(pairs, jobKind).finally(() => setIsBusy(false));
    },
    cancelPairs: () => setPickedPairs(null),
    discardFront: () => setFrontPhoto(null),
  };
}
