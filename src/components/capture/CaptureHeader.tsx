import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CardCamera} from '../../hooks/capture/useCardCamera';
import {FIXED_COLORS, SPACING} from '../../theme';
import {AppIconButton, AppText} from '../shared';

interface CaptureHeaderProps {
  title: string;
  subtitle: string;
  camera: CardCamera;
  onClose(): void;
}

export function CaptureHeader({
  title,
  subtitle,
  camera: {hasTorch, isTorchOn, toggleTorch},
  onClose,
}: CaptureHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppIconButton
        icon="close"
        label="Close camera"
        color="onDark"
        style={styles.control}
        onPress={onClose}
      />
      <View style={styles.titles} aria-live="polite">
        <AppText variant="header" color="onDark" align="center" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="onDarkSecondary" align="center">
          {subtitle}
        </AppText>
      </View>
      <View style={styles.torchSlot}>
        {hasTorch && (
          <AppIconButton
            isRepeatable
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            color={isTorchOn ? 'mint' : 'onDark'}
            style={styles.control}
            onPress={toggleTorch}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  titles: {flex: 1},
  control: {backgroundColor: FIXED_COLORS.controlOnDark},
  torchSlot: {width: 48},
});
