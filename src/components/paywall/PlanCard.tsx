import {CREDIT_PERIOD_DAYS, PLAN_QUOTAS} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {PlanOffer} from '../../platform';
import {createStyleHook, RADII, ROW_SHADOW, SPACING} from '../../theme';
import {formatCount} from '../../utils/formatters';
import {PLAN_LABELS, SUPPORT_TIER_LABELS} from '../../utils/plans';
import {AppIcon, AppText, Tag, Touchable} from '../shared';

interface PlanCardProps {
  offer: PlanOffer;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({
  offer: {plan, priceLabel},
  isCurrent,
  isSelected,
  onSelect,
}: PlanCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isRepeatable
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <AppIcon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : undefined}
      />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="title">{PLAN_LABELS[plan]}</AppText>
          {isCurrent && <Tag label="Current" tone="success" />}
          {priceLabel && (
            <AppText variant="title" style={styles.price}>
              {priceLabel}
              <AppText variant="caption" color="onSurfaceVariant">
                /month
              </AppText>
            </AppText>
          )}
          {plan === 'free' && (
            <AppText
              variant="secondary"
              color="onSurfaceVariant"
              style={styles.price}>
              No charge
            </AppText>
          )}
        </View>
        <AppText variant="secondary">
          <AppText variant="strong">
            {formatCount(PLAN_QUOTAS[plan], 'full grade')}
          </AppText>{' '}
          every {CREDIT_PERIOD_DAYS} days
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {SUPPORT_TIER_LABELS[plan]}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
    boxShadow: ROW_SHADOW,
  },
  selectedCard: {borderColor: colors.primary},
  text: {flex: 1, gap: 2},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  price: {marginLeft: 'auto'},
}));
