import {CATEGORY_LABELS, MESSAGES} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useThumbnailUri} from '../../hooks/useImageUri';
import type {CollectionCard} from '../../services/replica/collectionQuery';
import {getGradeTone} from '../../theme';
import {formatMoney, formatPrinting} from '../../utils/formatters';
import {AppText, GradeBadge, ListRow, Tag} from '../shared';

interface CardRowProps {
  card: CollectionCard;
  onPress: () => void;
}

export function CardRow({card, onPress}: CardRowProps): ReactElement {
  const {latestGrade, estimatedValue, quantity} = card;
  return (
    <ListRow
      thumbnailUri={useThumbnailUri(card.thumbnailImageId)}
      title={card.subjectName}
      subtitle={formatPrinting(card)}
      tone={latestGrade === null ? undefined : getGradeTone(latestGrade)}
      tags={
        <>
          {latestGrade !== null && <GradeBadge grade={latestGrade} />}
          <Tag label={CATEGORY_LABELS[card.category]} />
          {quantity > 1 && <Tag label={`×${quantity}`} />}
        </>
      }
      trailing={
        estimatedValue === null ? (
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            align="right"
            style={styles.missingPrice}>
            {MESSAGES.insufficientMarketData}
          </AppText>
        ) : (
          <AppText variant="price">
            {formatMoney(estimatedValue, card.currency)}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  missingPrice: {maxWidth: 80},
});
