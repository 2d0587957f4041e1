import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {usePlatform} from '../context/PlatformContext';
import {useAppServices, useUserServices} from '../context/ServicesContext';
import type {PlanOffer, PurchasablePlan} from '../platform';
import {
  type PurchaseOutcome,
  PurchaseService,
} from '../services/purchases/PurchaseService';
import type {Mutation} from './useReplica';
import {useUser} from './useSession';

const UNCONFIRMED_PURCHASE_FILTER = {queryKey: ['unconfirmedPurchase']};

export type PurchaseAction =
  {type: 'purchase'; plan: PurchasablePlan} | {type: 'restore' | 'retry'};

function usePurchaseService(): PurchaseService {
  const {billing} = usePlatform();
  const {receiptStore} = useAppServices().sessionService;
  const {api, syncService} = useUserServices();
  const userId = useUser().id;
  return new PurchaseService({billing, receiptStore, api, syncService, userId});
}

export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const {billing} = usePlatform();
  return useQuery({
    queryKey: ['planOffers'],
    queryFn: () => billing.getPlans(),
  });
}

/** Buys a plan, restores one, or sends a paid receipt again. It succeeds once the replica has the entitlement. */
export function usePurchaseAction(): Mutation<PurchaseAction, PurchaseOutcome> {
  const service = usePurchaseService();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn(action) {
      switch (action.type) {
        case 'purchase':
          return service.purchasePlan(action.plan);
        case 'restore':
          return service.restorePurchases();
        case 'retry':
          return service.retryConfirmation();
      }
    },
    onSettled: () => queryClient.invalidateQueries(UNCONFIRMED_PURCHASE_FILTER),
  });
}

export function useHasUnconfirmedPurchase(): boolean {
  const service = usePurchaseService();
  const {data} = useQuery({
    ...UNCONFIRMED_PURCHASE_FILTER,
    queryFn: () => service.hasUnconfirmedPurchase(),
  });
  return data === true;
}

/** Re-verifies the subscription on mount, on reconnection and on each return to the foreground. */
export function useSubscriptionRefresh(): void {
  const service = usePurchaseService();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['subscriptionRefresh'],
    retry: 3,
    async queryFn() {
      await service.refreshSubscription();
      await queryClient.invalidateQueries(UNCONFIRMED_PURCHASE_FILTER);
      return null;
    },
  });
}
