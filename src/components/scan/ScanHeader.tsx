import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useEntitlement} from '../../hooks/useEntitlement';
import {
  FIXED_COLORS,
  MAX_FONT_SCALE,
  RADII,
  SPACING,
  useIsShortWindow,
} from '../../theme';
import {formatDate} from '../../utils/formatters';
import {formatRemainingCredits, PLAN_LABELS} from '../../utils/plans';
import {AppText, GradientHeader, Wordmark} from '../shared';

/** The header does not scroll, so on a short window it shrinks to leave room for the list. */
export function ScanHeader(): ReactElement {
  const {data: entitlement} = useEntitlement();
  const isCompact = useIsShortWindow();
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
      <View
        accessible
        style={isCompact ? styles.compactCredits : styles.credits}>
        <View style={!isCompact && styles.balance}>
          <AppText
            variant="overline"
            color="onDarkSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Grade credits
          </AppText>
          <AppText
            variant={isCompact ? 'title' : 'display'}
            color="onDark"
            allowFontScaling={false}>
            {entitlement ? formatRemainingCredits(entitlement) : '…'}
          </AppText>
        </View>
        <AppText
          variant={isCompact ? 'caption' : 'secondary'}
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
  compactCredits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginVertical: -SPACING.xs,
  },
  balance: {alignItems: 'center'},
});
