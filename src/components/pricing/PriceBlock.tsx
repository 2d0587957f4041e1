import type {ReactElement} from 'react';
import {View} from 'react-native';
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
import {ComparableRow} from './ComparableRow';
import {PriceSummary} from './PriceSummary';
import {isSamplePrice, MISSING_PRICE_TITLES} from './priceText';

const MISSING_PRICE_EXPLANATIONS = {
  insufficient_data: 'Fewer than three listings match this card at the moment.',
  unavailable:
    "We couldn't get listings from eBay. Try again in a little while.",
};

/** The price summary and the listings behind it. */
export function PriceBlock({cardId}: {cardId: string}): ReactElement {
  const {data: price, error, isLoading} = usePrice(cardId);
  const refresh = useRefreshPrice();
  const displayedError = refresh.error ?? (price ? null : error);
  return (
    <Section
      title="Comparables"
      accessory={
        isSamplePrice(price) && <Tag tone="warning" label="Sample listings" />
      }>
      {isLoading && <LoadingState label="Finding listings…" />}
      {price?.status === 'ok' && (
        <>
          <PriceSummary price={price} />
          <View>
            {price.comparables.map((comparable, index) => (
              <ComparableRow key={index} comparable={comparable} />
            ))}
          </View>
          {refresh.data && refresh.data.status !== 'ok' && (
            <Notice
              tone="warning"
              message={`${MISSING_PRICE_TITLES[refresh.data.status]}. The earlier price is shown.`}
            />
          )}
        </>
      )}
      {price && price.status !== 'ok' && (
        <View>
          <AppText variant="bodyStrong">
            {MISSING_PRICE_TITLES[price.status]}
          </AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {MISSING_PRICE_EXPLANATIONS[price.status]}
          </AppText>
        </View>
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
          onPress={() => refresh.mutate(cardId)}
        />
      )}
    </Section>
  );
}
