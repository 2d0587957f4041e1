import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import type {CardCamera} from '../../hooks/capture/useCardCamera';
import {FIXED_COLORS, SPACING} from '../../theme';
import {
  LightStatusBar,
  Notice,
  OfflineBanner,
  UnsavedChangesGuard,
} from '../shared';
import {CaptureHeader} from './CaptureHeader';
import {CardViewfinder} from './CardViewfinder';

const DISCARD_PHOTO_TEXTS = {
  title: 'Discard your photo?',
  message: "This card hasn't been analyzed yet.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep scanning',
};

interface CaptureFrameProps {
  title: string;
  subtitle: string;
  camera: CardCamera;
  errorMessage: string | null;
  /** True asks before the screen closes. */
  hasUnsubmittedPhoto: boolean;
}

/** A camera screen's header and viewfinder. Children go below the viewfinder. */
export function CaptureFrame({
  errorMessage,
  hasUnsubmittedPhoto,
  children,
  ...headerProps
}: PropsWithChildren<CaptureFrameProps>): ReactElement {
  const navigation = useNavigation();
  return (
    <SafeAreaView style={styles.screen}>
      <LightStatusBar />
      <CaptureHeader {...headerProps} onClose={navigation.goBack} />
      <OfflineBanner />
      <CardViewfinder camera={headerProps.camera}>
        {errorMessage !== null && (
          <Notice tone="error" message={errorMessage} style={styles.error} />
        )}
      </CardViewfinder>
      {children}
      <UnsavedChangesGuard
        hasChanges={hasUnsubmittedPhoto}
        texts={DISCARD_PHOTO_TEXTS}
      />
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
