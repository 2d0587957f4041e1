import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {
  createStyleHook,
  MAX_DIALOG_WIDTH,
  SPACING,
  type Tone,
} from '../../theme';
import {AppIcon, type IconName} from './AppIcon';
import {AppText} from './AppText';

const RING_SIZE = 100;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next actions, usually `AppButton`s. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <AppIcon name={icon} size={48} color={tone} />
      </View>
      <View aria-live="polite" style={styles.text}>
        <AppText
          role="heading"
          variant="title"
          align="center"
          style={styles.title}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xxl,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {maxWidth: 272, alignSelf: 'center'},
  text: {gap: SPACING.sm},
  actions: {gap: SPACING.sm},
}));
