import type {Card} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {usePrice} from '../../hooks/usePrice';
import {formatMoney} from '../../utils/formatters';
import {AppText} from '../shared';
import {
  findMissingDetailTexts,
  isSamplePrice,
  MISSING_PRICE_TITLES,
} from './priceText';

/** The longest amount that fits beside the image at the large size on a 320-wide screen. */
const MAX_LARGE_AMOUNT_LENGTH = 9;

/** The card's latest median, or the reason that it has none. */
export function EstimatedValue({card}: {card: Card}): ReactElement {
  const {data: price, isLoading} = usePrice(card.id);
  const {median, currency} =
    price?.status === 'ok'
      ? price
      : {median: card.estimatedValue, currency: card.currency};
  const amountText = median === null ? null : formatMoney(median, currency);
  const missingStatus =
    price?.status === 'insufficient_data' ? price.status : 'unavailable';
  return (
    <View accessible>
      <AppText variant="caption" color="onSurfaceVariant">
        {isSamplePrice(price) ? 'Estimated value (sample)' : 'Estimated value'}
      </AppText>
      {amountText === null ? (
        <AppText variant="strong">
          {isLoading
            ? 'Checking prices…'
            : (findMissingDetailTexts(card, price)?.title ??
              MISSING_PRICE_TITLES[missingStatus])}
        </AppText>
      ) : (
        <AppText
          variant={
            amountText.length > MAX_LARGE_AMOUNT_LENGTH ? 'title' : 'value'
          }
          numberOfLines={1}
          adjustsFontSizeToFit>
          {amountText}
        </AppText>
      )}
    </View>
  );
}
