import type {Mover} from '@mintgauge/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCard} from '../../hooks/useCard';
import {useImageUri} from '../../hooks/useImageUri';
import {SPACING} from '../../theme';
import {formatPrinting} from '../../utils/formatters';
import {ChangePill} from '../pricing/ChangePill';
import {
  formatChange,
  formatChangeFraction,
  formatSignedCents,
} from '../pricing/priceText';
import {AppText, CardThumbnail, Section, Touchable} from '../shared';

const THUMBNAIL_WIDTH = 36;

function MoverRow({cardId, change}: Mover): ReactElement | null {
  const navigation = useNavigation();
  const {data: card} = useCard(cardId);
  const thumbnailUri = useImageUri(card?.thumbnailImageId ?? null);
  if (!card) {
    return null;
  }
  return (
    <Touchable
      aria-label={`${card.subjectName}, ${formatChange(change)}`}
      style={styles.row}
      onPress={() => navigation.navigate('CardDetail', {cardId})}>
      <CardThumbnail uri={thumbnailUri} width={THUMBNAIL_WIDTH} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {card.subjectName}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {card.quantity > 1 && `×${card.quantity} · `}
          {formatPrinting(card)}
        </AppText>
      </View>
      <View style={styles.change}>
        <AppText variant="price">
          {formatSignedCents(change.amountCents)}
        </AppText>
        {change.fraction !== null && (
          <ChangePill
            change={change}
            label={formatChangeFraction(change.fraction)}
          />
        )}
      </View>
    </Touchable>
  );
}

export function MoverSection({
  title,
  movers,
}: {
  title: string;
  movers: Mover[];
}): ReactElement | null {
  return movers.length === 0 ? null : (
    <Section title={title}>
      {movers.map(mover => (
        <MoverRow key={mover.cardId} {...mover} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
  change: {alignItems: 'flex-end', gap: 2},
});
