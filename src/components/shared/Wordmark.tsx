import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppText} from './AppText';
import {Logo} from './Logo';

/** The logo and the product name, for a dark ground. */
export function Wordmark(): ReactElement {
  return (
    <View style={styles.wordmark}>
      <Logo size={32} />
      <AppText
        role="heading"
        variant="title"
        color="onDark"
        allowFontScaling={false}>
        Mintgauge
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
