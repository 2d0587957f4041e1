import type {ReactElement} from 'react';
import {ANALYSIS_KIND_LABELS} from '../../components/analyzing/jobStatus';
import {PairPreviewDialog} from '../../components/batch/PairPreviewDialog';
import {RecentScanStrip} from '../../components/batch/RecentScanStrip';
import {
  CaptureControls,
  RetakeFrontControl,
  SideControl,
} from '../../components/capture/CaptureControls';
import {CaptureFrame} from '../../components/capture/CaptureFrame';
import {AppIcon} from '../../components/shared';
import {useBatchCapture} from '../../hooks/batch/useBatchCapture';
import {useCardCamera} from '../../hooks/capture/useCardCamera';
import {useUnreservedCredits} from '../../hooks/useCreditsLeft';
import {useBatch} from '../../hooks/useScans';
import type {StackScreenProps} from '../../navigation/routes';
import {formatCount} from '../../utils/formatters';

export function BatchCaptureScreen({
  navigation,
  route: {params},
}: StackScreenProps<'BatchCapture'>): ReactElement {
  const {batchId, kind, hasBacks} = params;
  const camera = useCardCamera();
  const capture = useBatchCapture(params);
  const batch = useBatch(batchId);
  const availableCredits = useUnreservedCredits();
  const {frontPhoto, pickedPairs, errorMessage, isBusy} = capture;
  const subtitle =
    kind === 'grade' && availableCredits !== null
      ? `1 credit each · ${formatCount(availableCredits, 'credit')} left`
      : ANALYSIS_KIND_LABELS[kind];

  return (
    <CaptureFrame
      title={`${frontPhoto ? 'Back' : 'Front'} of card ${(batch?.scans.length ?? 0) + 1}`}
      subtitle={subtitle}
      camera={camera}
      errorMessage={errorMessage}
      hasUnsubmittedPhoto={Boolean(frontPhoto)}>
      <RecentScanStrip
        batch={batch}
        hint={
          hasBacks
            ? 'Take the front, then the back, then the next card. In the library, pick photos in that order.'
            : 'Take one photo of each card, or pick many from the library. Results appear here as you go.'
        }
      />
      <CaptureControls
        isCameraReady={camera.state === 'ready'}
        isBusy={isBusy}
        onTakePhoto={() => capture.addCameraPhoto(camera.takePhoto)}
        onOpenLibrary={capture.addLibraryPhotos}>
        {frontPhoto ? (
          <RetakeFrontControl
            uri={frontPhoto.uri}
            isDisabled={isBusy}
            onPress={capture.discardFront}
          />
        ) : (
          <SideControl
            label="Review"
            isDisabled={isBusy || batch === null}
            onPress={() => navigation.popTo('BatchReview', {batchId})}>
            <AppIcon name="check" color="mint" />
          </SideControl>
        )}
      </CaptureControls>
      {pickedPairs && (
        <PairPreviewDialog
          pairs={pickedPairs}
          kind={kind}
          availableCredits={availableCredits}
          onConfirm={capture.confirmPairs}
          onCancel={capture.cancelPairs}
        />
      )}
    </CaptureFrame>
  );
}
