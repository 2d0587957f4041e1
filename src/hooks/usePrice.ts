import {
  type Card,
  cardIdentitySchema,
  MINUTE_MS,
  type PriceResponse,
  type PriceSnapshot,
} from '@mintgauge/core';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {pick} from 'es-toolkit';
import {useAppServices, useUserServices} from '../context/ServicesContext';
import {refreshPrice} from '../services/api/priceApi';
import {loadPrice} from '../services/loadPrice';
import {useCard} from './useCard';
import {type Mutation, useReplicaQuery, useServerMutation} from './useReplica';

/** The card fields whose change means that the server has another price. */
const PRICE_FIELDS: (keyof Card)[] = [
  ...cardIdentitySchema.keyof().options,
  'slab',
  'estimatedValue',
  'valuedAt',
];

export function usePrice(cardId: string): UseQueryResult<PriceResponse> {
  const {connection} = useAppServices();
  const services = useUserServices();
  const {data: card} = useCard(cardId);
  return useQuery({
    queryKey: ['price', cardId, card && pick(card, PRICE_FIELDS)],
    queryFn: card
      ? () => loadPrice(services, card, connection.isOnline)
      : skipToken,
    placeholderData: keepPreviousData,
    // For a card with no snapshot, each request searches the market.
    staleTime: 5 * MINUTE_MS,
    refetchOnReconnect: 'always',
  });
}

/** Takes a new snapshot. With a status other than "ok", the card keeps its earlier value. */
export function useRefreshPrice(): Mutation<string, PriceResponse> {
  return useServerMutation(refreshPrice);
}

/** Returns the snapshots of the card's current identity, oldest first. */
export function usePriceSnapshots(
  cardId: string,
): UseQueryResult<PriceSnapshot[]> {
  return useReplicaQuery(['priceSnapshots', cardId], repository =>
    repository.listPriceSnapshots(cardId),
  );
}
