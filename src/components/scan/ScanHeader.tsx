import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useEntitlement} from '../../hooks/useEntitlement';
import {FIXED_COLORS, RADII, SPACING} from '../../theme';
import {formatDate} from '../../utils/formatters';
import {formatRemainingCredits, PLAN_LABELS} from '../../utils/plans';
import {AppText, GradientHeader, Wordmark} from '../shared';

/** The header does not scroll, so its text must leave room for the list. */
const MAX_FONT_SCALE = 1.3;

export function ScanHeader(): ReactElement {
  const {data: entitlement} = useEntitlement();
  return (
    <GradientHeader>
      <View style={styles.titleRow}>
        <Wordmark />
        {entitlement && (
          <View style={styles.plan}>
            <AppText
              variant="label"
              color="onDark"
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {PLAN_LABELS[entitlement.plan]} plan
            </AppText>
          </View>
        )}
      </View>
      <View accessible style={styles.credits}>
        <AppText
          variant="overline"
          color="onDarkSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Grade credits
        </AppText>
        <AppText variant="display" color="onDark" allowFontScaling={false}>
          {entitlement ? formatRemainingCredits(entitlement) : '…'}
        </AppText>
        <AppText
          variant="secondary"
          color="onDarkSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {entitlement
            ? `Refreshes ${formatDate(entitlement.periodEnd)}`
            : 'Checking your credits'}
        </AppText>
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  plan: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.controlOnDark,
  },
  credits: {alignItems: 'center', paddingVertical: SPACING.xs},
});
