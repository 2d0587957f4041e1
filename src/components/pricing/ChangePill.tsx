import type {ValueChange} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING, useAppTheme} from '../../theme';
import {AppIcon, AppText} from '../shared';
import {formatChange, getChangeTone} from './priceText';

interface ChangePillProps {
  change: ValueChange;
  label?: string;
}

export function ChangePill({
  change,
  label = formatChange(change),
}: ChangePillProps): ReactElement {
  const {colors} = useAppTheme();
  const {amountCents} = change;
  const tone = getChangeTone(amountCents);
  return (
    <View style={[styles.pill, {backgroundColor: colors[`${tone}Container`]}]}>
      {amountCents !== 0 && (
        <AppIcon
          name={amountCents > 0 ? 'arrow-up' : 'arrow-down'}
          size={14}
          color={tone}
        />
      )}
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
