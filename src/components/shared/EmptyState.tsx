import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {
  createStyleHook,
  MAX_DIALOG_WIDTH,
  SPACING,
  type Tone,
} from '../../theme';
import {AppIcon, type IconName} from './AppIcon';
import {Headline} from './Headline';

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
      <Headline title={title} message={message} />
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
  actions: {gap: SPACING.sm},
}));
