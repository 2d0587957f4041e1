import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppText} from './AppText';
import {Panel} from './Panel';

interface SectionHeadingProps {
  title: string;
  /** Shown at the trailing end of the heading. */
  accessory?: ReactNode;
}

export function SectionHeading({
  title,
  accessory,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="overline"
        color="onSurfaceVariant"
        style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

interface SectionProps extends SectionHeadingProps {
  isPadded?: boolean;
  children: ReactNode;
}

/** An uppercase heading above a panel. */
export function Section({
  isPadded,
  children,
  ...headingProps
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
      <Panel isPadded={isPadded}>{children}</Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: {flex: 1},
});
