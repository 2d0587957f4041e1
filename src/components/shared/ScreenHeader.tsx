import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  CONTENT_COLUMN,
  createStyleHook,
  MAX_FONT_SCALE,
  SPACING,
} from '../../theme';
import {AppIconButton} from './AppIconButton';
import {AppText} from './AppText';
import type {PressHandler} from './useSinglePress';

interface ScreenHeaderProps {
  title: string;
  /** Shows a back button. A tab has none, and gets a larger title. */
  onBack?: PressHandler;
  /** Controls at the trailing end, usually `AppIconButton`s. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      <View style={styles.row}>
        {onBack && (
          <AppIconButton icon="arrow-left" label="Back" onPress={onBack} />
        )}
        <AppText
          role="heading"
          variant={onBack ? 'header' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.title, !onBack && styles.tabTitle]}>
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outlineVariant,
  },
  row: {
    ...CONTENT_COLUMN,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: {flex: 1, marginHorizontal: SPACING.xs},
  tabTitle: {marginHorizontal: SPACING.md},
}));
