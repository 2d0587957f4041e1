import {useNavigation} from '@react-navigation/native';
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
import {
  findMissingDetailTexts,
  isSamplePrice,
  MISSING_PRICE_TITLES,
} from './priceText';

const MISSING_PRICE_EXPLANATIONS: typeof MISSING_PRICE_TITLES = {
  insufficient_data: 'Fewer than three listings match this card at the moment.',
  unavailable:
    "We couldn't get listings from eBay. Try again in a little while.",
};

function MissingPrice({
  title,
  explanation,
}: {
  title: string;
  explanation: string;
}): ReactElement {
  return (
    <View>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="secondary" color="onSurfaceVariant">
        {explanation}
      </AppText>
    </View>
  );
}

/** The price summary and the listings behind it. */
export function PriceBlock({cardId}: {cardId: string}): ReactElement {
  const navigation = useNavigation();
  const {data: card} = useCard(cardId);
  const {data: price, error, isLoading} = usePrice(cardId);
  const refresh = useRefreshPrice(cardId);
  const displayedError = refresh.error ?? (price ? null : error);
  const detailTexts = findMissingDetailTexts(card, price);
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
      {price && price.status !== 'ok' && (
        <MissingPrice
          title={detailTexts?.title ?? MISSING_PRICE_TITLES[price.status]}
          explanation={
            detailTexts?.explanation ?? MISSING_PRICE_EXPLANATIONS[price.status]
          }
        />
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
      {detailTexts && (
        <AppButton
          variant="secondary"
          icon="pencil-outline"
          label={detailTexts.actionLabel}
          onPress={() => navigation.navigate('EditIdentification', {cardId})}
        />
      )}
      {!isLoading && !detailTexts && (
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
