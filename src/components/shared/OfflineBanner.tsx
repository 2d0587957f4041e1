import {MESSAGES} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {SPACING} from '../../theme';
import {Notice} from './Notice';

/** A full-width strip for a screen's header, shown while the server cannot be reached. */
export function OfflineBanner(): ReactElement | null {
  return useIsOnline() ? null : (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={MESSAGES.offline}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: 0,
  },
});
