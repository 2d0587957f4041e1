import {useQuery, useQueryClient} from '@tanstack/react-query';
import {usePlatform} from '../context/PlatformContext';

const STORAGE_KEY = 'gradingFees';

/** The costs of having one card graded. */
export interface GradingFees {
  gradingCents: number;
  shippingCents: number;
}

/** Round figures for an economy service and insured post both ways. */
const DEFAULT_FEES: GradingFees = {gradingCents: 3000, shippingCents: 1500};

/** Returns the fees last entered on this device. */
export function useGradingFees(): {
  fees: GradingFees;
  saveFees(changes: Partial<GradingFees>): Promise<void>;
} {
  const {keyValueStorage} = usePlatform();
  const queryClient = useQueryClient();
  const {data: storedFees} = useQuery<Partial<GradingFees>>({
    queryKey: [STORAGE_KEY],
    queryFn: async () =>
      JSON.parse((await keyValueStorage.getItem(STORAGE_KEY)) ?? '{}'),
    staleTime: Infinity,
  });
  return {
    fees: {...DEFAULT_FEES, ...storedFees},
    async saveFees(changes) {
      const changedFees = {...storedFees, ...changes};
      await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(changedFees));
      queryClient.setQueryData([STORAGE_KEY], changedFees);
    },
  };
}
