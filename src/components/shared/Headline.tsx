import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppText} from './AppText';

interface HeadlineProps {
  title: string;
  message?: string;
  variant?: 'title' | 'value';
}

/** A centred heading above a sentence. */
export function Headline({
  title,
  message,
  variant = 'title',
}: HeadlineProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.headline}>
      <AppText
        role="heading"
        variant={variant}
        align="center"
        style={variant === 'title' && styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText
          variant="secondary"
          color="onSurfaceVariant"
          align="center"
          style={styles.message}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {alignItems: 'center', gap: SPACING.sm},
  title: {maxWidth: 272},
  message: {maxWidth: 320},
});
