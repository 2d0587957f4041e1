import {memo, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useImageUri} from '../../hooks/useImageUri';
import {
  CARD_ASPECT_RATIO,
  createStyleHook,
  FIXED_COLORS,
  RADII,
  SPACING,
} from '../../theme';
import {formatMoney} from '../../utils/formatters';
import {OWNER_ADJUSTED_LABEL} from '../report/reportConstants';
import {AppIcon, AppText, Touchable} from '../shared';
import {CardGradeBadges} from './CardGradeBadges';
import type {CardItemProps} from './CardRow';
import {getMissingPriceText} from './getMissingPriceText';
import {getSelectionProps, SelectionOverlay} from './SelectionOverlay';

/** A card in the grid. It fills the width of its column. */
export const CardTile = memo(
  ({card, isSelected, onPress, onLongPress}: CardItemProps): ReactElement => {
    const styles = useStyles();
    const uri = useImageUri(card.thumbnailImageId);
    return (
      <Touchable
        {...getSelectionProps(isSelected)}
        onPress={() => onPress(card.id)}
        onLongPress={() => onLongPress?.(card.id)}
        style={styles.tile}>
        <View style={styles.frame}>
          {uri ? (
            <Image
              aria-hidden
              source={{uri}}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <AppIcon name="cards-outline" size={32} />
          )}
          <View style={styles.grades}>
            <CardGradeBadges card={card} />
          </View>
          {card.quantity > 1 && (
            <View style={styles.quantity}>
              <AppText variant="label" color="onDark">
                ×{card.quantity}
              </AppText>
            </View>
          )}
          {isSelected !== undefined && (
            <SelectionOverlay isSelected={isSelected} />
          )}
        </View>
        <AppText variant="label" numberOfLines={1}>
          {card.subjectName}
        </AppText>
        {card.estimatedValue === null ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {getMissingPriceText(card)}
          </AppText>
        ) : (
          <AppText variant="price" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(card.estimatedValue, card.currency)}
          </AppText>
        )}
        {card.isLatestGradeOwnerAdjusted && (
          <AppText variant="caption" color="warning">
            {OWNER_ADJUSTED_LABEL}
          </AppText>
        )}
      </Touchable>
    );
  },
);

const useStyles = createStyleHook(({colors}) => ({
  tile: {padding: SPACING.xs, paddingBottom: SPACING.sm},
  frame: {
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 6,
    borderRadius: 6,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  grades: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    alignItems: 'flex-start',
    gap: 2,
  },
  quantity: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.headerGradient[1],
  },
}));
