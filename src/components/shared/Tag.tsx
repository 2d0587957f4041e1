import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, useAppTheme, type Tone} from '../../theme';
import {AppText} from './AppText';

interface TagProps {
  label: string;
  tone?: Tone;
}

/** A small outlined chip that is not a control. */
export function Tag({label, tone}: TagProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.tag, {borderColor: colors[tone ?? 'muted']}]}>
      <AppText
        variant="label"
        color={tone ?? 'onSurfaceVariant'}
        numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADII.badge,
  },
});
