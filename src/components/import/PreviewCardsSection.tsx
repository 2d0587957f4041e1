import {
  CATEGORY_LABELS,
  type ImportedCard,
  type ImportResult,
} from '@mintgauge/core';
import {Fragment, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {SPACING} from '../../theme';
import {formatDate, formatMoney, formatPrinting} from '../../utils/formatters';
import {AppText, CardThumbnail, GradeBadge, Section, Tag} from '../shared';

const THUMBNAIL_WIDTH = 44;

function PreviewCardRow({card}: {card: ImportedCard}): ReactElement {
  const {slab, quantity, purchasePrice, savedAt} = card;
  const printing = [formatPrinting(card), card.variant]
    .filter(Boolean)
    .join(' · ');
  return (
    <View accessible style={styles.row}>
      <CardThumbnail uri={null} width={THUMBNAIL_WIDTH} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {card.subjectName}
        </AppText>
        {printing !== '' && (
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {printing}
          </AppText>
        )}
        <View style={styles.tags}>
          {slab?.grade ? (
            <GradeBadge grade={slab.grade} prefix={`${slab.company} `} />
          ) : null}
          <Tag label={CATEGORY_LABELS[card.category]} />
          {quantity > 1 && <Tag label={`×${quantity}`} />}
          {purchasePrice !== null && (
            <Tag label={`Paid ${formatMoney(purchasePrice)}`} />
          )}
          {savedAt !== null && <Tag label={formatDate(savedAt)} />}
        </View>
      </View>
    </View>
  );
}

export function PreviewCardsSection({
  preview: {previewCards, importedCount},
}: {
  preview: ImportResult;
}): ReactElement | null {
  if (previewCards.length === 0) {
    return null;
  }
  return (
    <Section
      title={
        previewCards.length < importedCount
          ? `First ${previewCards.length} cards`
          : 'Cards'
      }>
      {previewCards.map((card, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <PreviewCardRow card={card} />
        </Fragment>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  text: {flex: 1},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
