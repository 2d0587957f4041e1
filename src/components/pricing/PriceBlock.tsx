import {
  type Card,
  findMissingPriceDetail,
  type PriceDetail,
} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useCard} from '../../hooks/useCard';
import {usePrice, useRefreshPrice} from '../../hooks/usePrice';
import {getErrorMessage} from '../../services/api/errors';
import {
  AppButton,
  AppText,
  LoadingState,
  Notice,
  Section,
  Tag,
} from '../shared';
import {ComparableList} from './ComparableList';
import {PriceSummary} from './PriceSummary';
import {isSamplePrice, MISSING_PRICE_TITLES} from './priceText';

const MISSING_DETAIL_EXPLANATIONS: Record<PriceDetail, string> = {
  name: "Edit the identification and add the card's name to look for listings.",
  printing:
    'Many cards share this name. Edit the identification and add the set or the card number.',
  slab_grade:
    "A slab's price depends on its grade. Edit the identification and add it.",
};

function explainMissingPrice(
  status: keyof typeof MISSING_PRICE_TITLES,
  card: Card,
): string {
  if (status === 'unavailable') {
    return "We couldn't get listings from eBay. Try again in a little while.";
  }
  const detail = findMissingPriceDetail(card);
  return detail
    ? MISSING_DETAIL_EXPLANATIONS[detail]
    : 'Fewer than three listings match this card at the moment.';
}

/** The price summary and the listings behind it. */
export function PriceBlock({cardId}: {cardId: string}): ReactElement {
  const {data: card} = useCard(cardId);
  const {data: price, error, isLoading} = usePrice(cardId);
  const refresh = useRefreshPrice(cardId);
  const displayedError = refresh.error ?? (price ? null : error);
  return (
    <Section
      title="Comparables"
      accessory={
        price?.status === 'ok' &&
        (isSamplePrice(price) ? (
          <Tag tone="warning" label="Sample listings" />
        ) : (
          <Tag label="eBay" />
        ))
      }>
      {isLoading && <LoadingState label="Finding listings…" />}
      {card && price?.status === 'ok' && (
        <PriceSummary price={price} slab={card.slab} />
      )}
      {card && price && price.status !== 'ok' && (
        <View>
          <AppText variant="bodyStrong">
            {MISSING_PRICE_TITLES[price.status]}
          </AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {explainMissingPrice(price.status, card)}
          </AppText>
        </View>
      )}
      {price?.status === 'ok' && card?.serialNumber && !card.variant ? (
        <Notice
          tone="warning"
          message="Your copy is numbered, but these prices are for the base card. Edit the identification and add its variant."
        />
      ) : null}
      {price?.status === 'ok' &&
        refresh.data &&
        refresh.data.status !== 'ok' && (
          <Notice
            tone="warning"
            message={`${MISSING_PRICE_TITLES[refresh.data.status]}. The earlier price is shown.`}
          />
        )}
      {displayedError && (
        <Notice tone="error" message={getErrorMessage(displayedError)} />
      )}
      {!isLoading && (
        <AppButton
          variant="secondary"
          icon="refresh"
          label="Refresh price"
          isLoading={refresh.isPending}
          onPress={() => refresh.mutate()}
        />
      )}
      {price && price.status !== 'unavailable' && (
        <ComparableList
          cardId={cardId}
          comparables={price.status === 'ok' ? price.comparables : []}
          excludedComparables={price.excludedComparables}
        />
      )}
    </Section>
  );
}
