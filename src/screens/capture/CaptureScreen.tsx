import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {
  CaptureControls,
  SideControl,
} from '../../components/capture/CaptureControls';
import {CaptureHeader} from '../../components/capture/CaptureHeader';
import {CardViewfinder} from '../../components/capture/CardViewfinder';
import {
  AppButton,
  AppText,
  LightStatusBar,
  Notice,
} from '../../components/shared';
import {useCardCamera} from '../../hooks/capture/useCardCamera';
import {useCardCapture} from '../../hooks/capture/useCardCapture';
import type {StackScreenProps} from '../../navigation/routes';
import {CONTENT_COLUMN, FIXED_COLORS, SPACING} from '../../theme';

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
    <SafeAreaView style={styles.screen}>
      <LightStatusBar />
      <CaptureHeader
        title={texts.title}
        subtitle={texts.subtitles[params.kind]}
        camera={camera}
        onClose={navigation.goBack}
      />
      <CardViewfinder camera={camera}>
        {errorMessage !== null && (
          <Notice tone="error" message={errorMessage} style={styles.error} />
        )}
      </CardViewfinder>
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
          <SideControl
            label="Retake front"
            isDisabled={isBusy}
            onPress={capture.discardPhotos}>
            <Image
              source={{uri: frontPhoto.uri}}
              style={StyleSheet.absoluteFill}
            />
          </SideControl>
        )}
      </CaptureControls>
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
  prompt: {
    ...CONTENT_COLUMN,
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.md,
  },
});
