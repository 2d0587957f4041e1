import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Modal} from 'react-native-paper';
import {createStyleHook, MAX_DIALOG_WIDTH, RADII, SPACING} from '../../theme';
import {AppButton} from './AppButton';
import {AppText} from './AppText';
import {DialogPortal} from './DialogHost';
import {DOUBLE_TAP_INTERVAL_MS} from './useSinglePress';

interface AppDialogProps {
  title: string;
  /** Called on a tap outside the dialog and on Android's back button. */
  onDismiss: () => void;
  /** False ignores a tap outside the dialog. */
  isDismissable?: boolean;
  /** The buttons, with the confirming one last. The default is Close. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. Its content scrolls, and it stays above the keyboard. */
export function AppDialog({
  title,
  onDismiss,
  isDismissable = true,
  actions = <AppButton variant="text" label="Close" onPress={onDismiss} />,
  children,
}: AppDialogProps): ReactElement {
  const styles = useStyles();
  // The second tap of a double tap on the opening control would land on the backdrop or a dialog button.
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(
      () => setIsOpening(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, []);
  return (
    <DialogPortal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.viewport}>
          <Modal
            visible
            onDismiss={onDismiss}
            dismissable={isDismissable}
            dismissableBackButton
            overlayAccessibilityLabel="Close dialog"
            style={styles.overlay}
            contentContainerStyle={styles.surface}>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              style={styles.dialog}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
              <View style={styles.actions}>{actions}</View>
            </View>
          </Modal>
          {isOpening && (
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          )}
        </View>
      </KeyboardAvoidingView>
    </DialogPortal>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  viewport: {flex: 1},
  overlay: {alignItems: 'center', padding: SPACING.lg},
  surface: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    maxHeight: '100%',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  dialog: {flexShrink: 1},
  title: {padding: SPACING.xl, paddingBottom: SPACING.sm},
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingTop: SPACING.lg,
  },
}));
