import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getGradeTone, RADII, useAppTheme} from '../../theme';
import {AppText} from './AppText';

interface GradeBadgeProps {
  grade: number;
  /** Text before the number. Pass an empty string where a neighbouring label names the score. */
  prefix?: string;
}

export function GradeBadge({
  grade,
  prefix = 'Grade ',
}: GradeBadgeProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View
      style={[styles.badge, {backgroundColor: colors[getGradeTone(grade)]}]}>
      <AppText
        variant="label"
        color="onPrimary"
        align="center">{`${prefix}${grade}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
});
