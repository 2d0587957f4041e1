import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SPACING, useAppTheme} from '../../theme';
import {AppText} from './AppText';

/** A spinner above the name of the current step. */
export function LoadingState({label}: {label: string}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={label}
      />
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        align="center"
        aria-hidden>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
});
