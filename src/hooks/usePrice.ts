import {
  type Card,
  cardIdentitySchema,
  type GradedPricesResponse,
  type GradeReport,
  MINUTE_MS,
  type PriceResponse,
  type PriceSnapshot,
} from '@mintgauge/core';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {pick} from 'es-toolkit';
import {useAppServices, useUserServices} from '../context/ServicesContext';
import type {ApiClient} from '../services/api/ApiClient';
import {
  type Exclusion,
  fetchGradedPrices,
  refreshPrice,
  setExclusion,
} from '../services/api/priceApi';
import {loadPrice} from '../services/loadPrice';
import {useCard} from './useCard';
import {type Mutation, useReplicaQuery, useServerMutation} from './useReplica';

const PRICE_QUERY_KEY = 'price';
const IDENTITY_FIELDS = cardIdentitySchema.keyof().options;
/** The card fields whose change means that the server has another price. */
const PRICE_FIELDS: (keyof Card)[] = [
  ...IDENTITY_FIELDS,
  'slab',
  'estimatedValue',
  'valuedAt',
];

export function usePrice(cardId: string): UseQueryResult<PriceResponse> {
  const {connection} = useAppServices();
  const services = useUserServices();
  const {data: card} = useCard(cardId);
  return useQuery({
    queryKey: [PRICE_QUERY_KEY, cardId, card && pick(card, PRICE_FIELDS)],
    queryFn: card
      ? () => loadPrice(services, card, connection.isOnline)
      : skipToken,
    // A correction clears the value, and the previous reply then describes another card.
    placeholderData:
      card?.estimatedValue === null ? undefined : keepPreviousData,
    // For a card with no snapshot, each request searches the market.
    staleTime: 5 * MINUTE_MS,
    // Undoing an edit or an exclusion returns to an earlier key, whose reply may be outdated.
    gcTime: 0,
    refetchOnReconnect: 'always',
  });
}

/** A request that changes a card's price. The listings can change while the value does not, so they are read again. */
function usePriceMutation<Input>(
  cardId: string,
  sendRequest: (
    api: ApiClient,
    cardId: string,
    input: Input,
  ) => Promise<PriceResponse>,
): Mutation<Input, PriceResponse> {
  const queryClient = useQueryClient();
  return useServerMutation(async (api, input: Input) => {
    const price = await sendRequest(api, cardId, input);
    if (price.status !== 'unavailable') {
      await queryClient.invalidateQueries({
        queryKey: [PRICE_QUERY_KEY, cardId],
      });
    }
    return price;
  });
}

/** Takes a new snapshot. With a status other than "ok", the card keeps its earlier value. */
export function useRefreshPrice(cardId: string): Mutation<void, PriceResponse> {
  return usePriceMutation(cardId, refreshPrice);
}

export function useSetExclusion(
  cardId: string,
): Mutation<Exclusion, PriceResponse> {
  return usePriceMutation(cardId, setExclusion);
}

/** Returns the snapshots of the card's current identity, oldest first. */
export function usePriceSnapshots(
  cardId: string,
): UseQueryResult<PriceSnapshot[]> {
  return useReplicaQuery(['priceSnapshots', cardId], repository =>
    repository.listPriceSnapshots(cardId),
  );
}

/** The card's prices in PSA slabs. Each request counts against the hourly limit, so only `refetch` sends one. */
export function useGradedPrices(
  card: Card,
  report: GradeReport,
): UseQueryResult<GradedPricesResponse> {
  const {api} = useUserServices();
  return useQuery({
    queryKey: [
      'gradedPrices',
      report.id,
      report.psaGradeRange,
      pick(card, IDENTITY_FIELDS),
    ],
    queryFn: () => fetchGradedPrices(api, report.id),
    enabled: false,
  });
}
