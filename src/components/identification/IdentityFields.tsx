import type {Card} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppText} from '../shared';
import {listIdentityFields} from './listIdentityFields';

export function IdentityFields({card}: {card: Card}): ReactElement {
  return (
    <View style={styles.grid}>
      {listIdentityFields(card).map(({label, value}) => (
        <View key={label} accessible style={styles.field}>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
          {value ? (
            <AppText variant="strong">{value}</AppText>
          ) : (
            <AppText variant="secondary" color="onSurfaceVariant">
              Unknown
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm},
  field: {width: '50%', paddingRight: SPACING.sm},
});
