import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, createStyleHook, SPACING} from '../../theme';
import {SnackbarOutlet} from './SnackbarProvider';

interface ScreenProps {
  /** Fixed above the content, usually a `ScreenHeader`. It must cover the top inset. */
  header?: ReactNode;
  /** Fixed below the content, clear of the home bar and the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself; the content then has no padding. */
  isScrollable?: boolean;
  /** Lets content that does not scroll exceed the column's width. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The frame of a screen: background, safe areas, keyboard avoidance and a centred column that scrolls. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentTopInset = header ? 0 : insets.top;
  const contentBottomInset = footer ? 0 : bottomInset;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          paddingTop: contentTopInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {header}
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              {paddingBottom: SPACING.xxl + contentBottomInset},
            ]}>
            {children}
          </ScrollView>
        ) : (
          <View
            style={[
              styles.body,
              !isFullWidth && CONTENT_COLUMN,
              {paddingBottom: contentBottomInset},
            ]}>
            {children}
          </View>
        )}
        <SnackbarOutlet bottomInset={contentBottomInset} />
      </View>
      {footer ? (
        <View style={[styles.footerBar, {paddingBottom: bottomInset}]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  scrollContent: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  body: {flex: 1},
  footerBar: {
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outlineVariant,
  },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
