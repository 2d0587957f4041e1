import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  CaptureControls,
  RetakeFrontControl,
} from '../../components/capture/CaptureControls';
import {CaptureFrame} from '../../components/capture/CaptureFrame';
import {AppButton, AppText} from '../../components/shared';
import {useCardCamera} from '../../hooks/capture/useCardCamera';
import {useCardCapture} from '../../hooks/capture/useCardCapture';
import type {StackScreenProps} from '../../navigation/routes';
import {CONTENT_COLUMN, SPACING} from '../../theme';

const STEP_TEXTS = {
  front: {
    title: 'Front of card',
    subtitles: {
      grade: 'Full grade · Photo 1 of 2',
      identify: 'Identify & price',
    },
    hint: 'Lay the card flat on a plain surface, away from glare, and fit it to the guide.',
  },
  back: {
    title: 'Back of card',
    subtitles: {
      grade: 'Full grade · Photo 2 of 2',
      identify: 'Identify & price · Optional',
    },
    hint: 'Turn the card over and fit it to the guide.',
  },
};

export function CaptureScreen({
  navigation,
  route: {params},
}: StackScreenProps<'Capture'>): ReactElement {
  const camera = useCardCamera();
  const capture = useCardCapture({
    ...params,
    onJobCreated: jobId => navigation.replace('Analyzing', {jobId}),
  });
  const {errorMessage, isBusy} = capture;
  const [frontPhoto, backPhoto] = capture.photos;
  const texts = STEP_TEXTS[frontPhoto ? 'back' : 'front'];
  const canSubmit =
    params.kind === 'identify' && !params.frontImageId ? frontPhoto : backPhoto;
  const isCameraReady = camera.state === 'ready';

  return (
    <CaptureFrame
      title={texts.title}
      subtitle={texts.subtitles[params.kind]}
      camera={camera}
      errorMessage={errorMessage}
      hasUnsubmittedPhoto={Boolean(
        params.frontImageId ? backPhoto : frontPhoto,
      )}>
      <View style={styles.prompt}>
        {canSubmit && !isBusy ? (
          <AppButton
            label={backPhoto ? 'Try again' : 'Identify now'}
            onPress={capture.submitPhotos}
          />
        ) : (
          isCameraReady && (
            <AppText variant="secondary" color="onDarkSecondary" align="center">
              {texts.hint}
            </AppText>
          )
        )}
      </View>
      <CaptureControls
        isCameraReady={isCameraReady}
        isBusy={isBusy}
        onTakePhoto={() => capture.addCameraPhoto(camera.takePhoto)}
        onOpenLibrary={capture.addLibraryPhotos}>
        {frontPhoto && (
          <RetakeFrontControl
            uri={frontPhoto.uri}
            isDisabled={isBusy}
            onPress={capture.discardPhotos}
          />
        )}
      </CaptureControls>
    </CaptureFrame>
  );
}

const styles = StyleSheet.create({
  prompt: {
    ...CONTENT_COLUMN,
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.md,
  },
});
