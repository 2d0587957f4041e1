import {DEFAULT_GRADING_FEES, type GradingFees} from '@mintgauge/core';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {usePlatform} from '../context/PlatformContext';

const STORAGE_KEY = 'gradingFees';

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
    fees: {...DEFAULT_GRADING_FEES, ...storedFees},
    async saveFees(changes) {
      const changedFees = {...storedFees, ...changes};
      await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(changedFees));
      queryClient.setQueryData([STORAGE_KEY], changedFees);
    },
  };
}
