import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ANALYSIS_KIND_LABELS} from '../../components/analyzing/jobStatus';
import {PairPreviewDialog} from '../../components/batch/PairPreviewDialog';
import {RecentScanStrip} from '../../components/batch/RecentScanStrip';
import {
  CaptureControls,
  SideControl,
} from '../../components/capture/CaptureControls';
import {CaptureHeader} from '../../components/capture/CaptureHeader';
import {CardViewfinder} from '../../components/capture/CardViewfinder';
import {
  AppIcon,
  LightStatusBar,
  Notice,
  OfflineBanner,
} from '../../components/shared';
import {useBatchCapture} from '../../hooks/batch/useBatchCapture';
import {useCardCamera} from '../../hooks/capture/useCardCamera';
import {useUnreservedCredits} from '../../hooks/useCreditsLeft';
import {useBatch} from '../../hooks/useScans';
import type {StackScreenProps} from '../../navigation/routes';
import {FIXED_COLORS, SPACING} from '../../theme';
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
    <SafeAreaView style={styles.screen}>
      <LightStatusBar />
      <CaptureHeader
        title={`${frontPhoto ? 'Back' : 'Front'} of card ${(batch?.scans.length ?? 0) + 1}`}
        subtitle={subtitle}
        camera={camera}
        onClose={navigation.goBack}
      />
      <OfflineBanner />
      <CardViewfinder camera={camera}>
        {errorMessage !== null && (
          <Notice tone="error" message={errorMessage} style={styles.error} />
        )}
      </CardViewfinder>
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
          <SideControl
            label="Retake front"
            isDisabled={isBusy}
            onPress={capture.discardFront}>
            <Image
              source={{uri: frontPhoto.uri}}
              style={StyleSheet.absoluteFill}
            />
          </SideControl>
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
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: FIXED_COLORS.photoBackground},
  error: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
  },
});
