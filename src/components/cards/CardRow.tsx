import {CATEGORY_LABELS} from '@mintgauge/core';
import {memo, type ReactElement, type ReactNode} from 'react';
import {useImageUri} from '../../hooks/useImageUri';
import type {CollectionCard} from '../../services/replica/collectionQuery';
import {getGradeTone} from '../../theme';
import {formatMoney, formatPrinting} from '../../utils/formatters';
import {OWNER_ADJUSTED_LABEL} from '../report/reportConstants';
import {AppText, ListRow, Tag} from '../shared';
import {CardGradeBadges} from './CardGradeBadges';
import {getMissingPriceText} from './getMissingPriceText';
import {getSelectionProps, SelectionOverlay} from './SelectionOverlay';

/** The handlers take the card's id, so that a list passes the same functions to every item. */
export interface CardItemProps {
  card: CollectionCard;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (cardId: string) => void;
  onLongPress?: (cardId: string) => void;
}

interface CardRowProps extends CardItemProps {
  isPricePending?: boolean;
  /** Shown before the card's own tags. */
  tags?: ReactNode;
}

export const CardRow = memo(
  ({
    card,
    isSelected,
    isPricePending,
    tags,
    onPress,
    onLongPress,
  }: CardRowProps): ReactElement => {
    const {estimatedValue, quantity} = card;
    const grade = card.latestGrade ?? card.slab?.grade;
    return (
      <ListRow
        {...getSelectionProps(isSelected)}
        thumbnailUri={useImageUri(card.thumbnailImageId)}
        thumbnailOverlay={
          isSelected !== undefined && (
            <SelectionOverlay isSelected={isSelected} />
          )
        }
        isHighlighted={isSelected}
        title={card.subjectName}
        subtitle={formatPrinting(card)}
        tone={grade ? getGradeTone(grade) : undefined}
        tags={
          <>
            {tags}
            <CardGradeBadges card={card} />
            {card.isLatestGradeOwnerAdjusted && (
              <Tag tone="warning" label={OWNER_ADJUSTED_LABEL} />
            )}
            <Tag label={CATEGORY_LABELS[card.category]} />
            {quantity > 1 && <Tag label={`×${quantity}`} />}
            {estimatedValue === null && (
              <Tag
                label={
                  isPricePending
                    ? 'Checking prices…'
                    : getMissingPriceText(card)
                }
              />
            )}
          </>
        }
        trailing={
          estimatedValue !== null && (
            <AppText variant="price">
              {formatMoney(estimatedValue, card.currency)}
            </AppText>
          )
        }
        onPress={() => onPress(card.id)}
        onLongPress={onLongPress && (() => onLongPress(card.id))}
      />
    );
  },
);
