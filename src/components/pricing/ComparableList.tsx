import type {Comparable, PriceResponse} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSetExclusion} from '../../hooks/usePrice';
import {getErrorMessage} from '../../services/api/errors';
import type {Exclusion} from '../../services/api/priceApi';
import {formatMoney} from '../../utils/formatters';
import {AppText, useSnackbar} from '../shared';
import {ComparableRow} from './ComparableRow';

function describeExclusion(
  {isExcluded}: Exclusion,
  price: PriceResponse,
): string {
  const effect =
    price.status === 'ok'
      ? `The value is ${formatMoney(price.median, price.currency)}.`
      : 'Too few are left for a value.';
  return `Listing ${isExcluded ? 'excluded' : 'restored'}. ${effect}`;
}

interface ComparableListProps {
  cardId: string;
  comparables: Comparable[];
  excludedComparables?: Comparable[];
}

/** The listings behind a price, followed by those that the owner excluded. */
export function ComparableList({
  cardId,
  comparables,
  excludedComparables = [],
}: ComparableListProps): ReactElement {
  const {mutateAsync, isPending} = useSetExclusion(cardId);
  const showSnackbar = useSnackbar();
  const saveExclusion = (exclusion: Exclusion): Promise<void> =>
    mutateAsync(exclusion)
      .then(price => describeExclusion(exclusion, price), getErrorMessage)
      .then(showSnackbar);

  const renderGroup = (
    caption: string,
    group: Comparable[],
    isExcluded: boolean,
  ): ReactElement | false =>
    group.length > 0 && (
      <>
        <AppText
          variant={isExcluded ? 'label' : 'caption'}
          color="onSurfaceVariant">
          {caption}
        </AppText>
        <View>
          {group.map(comparable => (
            <ComparableRow
              key={comparable.id}
              comparable={comparable}
              isExcluded={isExcluded}
              isBusy={isPending}
              onToggleExclusion={() =>
                saveExclusion({
                  listingId: comparable.id,
                  isExcluded: !isExcluded,
                })
              }
            />
          ))}
        </View>
      </>
    );

  return (
    <>
      {renderGroup(
        "Exclude any listing that isn't your card.",
        comparables,
        false,
      )}
      {renderGroup('Excluded by you', excludedComparables, true)}
    </>
  );
}
