import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  FIXED_COLORS,
  MAX_DIALOG_WIDTH,
  SPACING,
  useIsShortWindow,
} from '../../theme';
import {AppButton, AppIcon, AppText} from '../shared';

const TEXTS = {
  denied: {
    title: 'Camera access is off',
    remedy: 'Allow it in Settings, or pick photos from your library.',
  },
  unavailable: {
    title: 'No camera available',
    remedy:
      "Check that it isn't switched off or in use by another app, or pick photos from your library.",
  },
};

interface CameraAccessHelpProps {
  reason: keyof typeof TEXTS;
  onOpenSettings(): Promise<void>;
}

export function CameraAccessHelp({
  reason,
  onOpenSettings,
}: CameraAccessHelpProps): ReactElement {
  const {title, remedy} = TEXTS[reason];
  const isCompact = useIsShortWindow();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!isCompact && (
        <View style={styles.iconRing}>
          <AppIcon name="camera-off-outline" size={48} color="onDark" />
        </View>
      )}
      <AppText variant="title" color="onDark" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="onDarkSecondary" align="center" style={styles.message}>
        Mintgauge needs the camera to photograph your cards. {remedy}
      </AppText>
      <AppButton
        label="Open Settings"
        icon="cog-outline"
        onPress={onOpenSettings}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
  iconRing: {
    padding: 26,
    borderRadius: 50,
    backgroundColor: FIXED_COLORS.controlOnDark,
  },
  message: {maxWidth: MAX_DIALOG_WIDTH},
});
