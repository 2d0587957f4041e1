import {useMutation} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useUserServices} from '../context/ServicesContext';

export interface SyncStatus {
  /** True while an empty or short collection may only mean that cards have not arrived yet. */
  isFirstSyncPending: boolean;
  /** The failure of the latest sync, or null. */
  error: unknown;
  /** True during a sync that `refresh` started. */
  isRefreshing: boolean;
  refresh(): void;
}

export function useSync(): SyncStatus {
  const {syncService} = useUserServices();
  const {isIncomplete, error} = useStore(syncService.stateStore);
  const {mutate, isPending} = useMutation({
    mutationFn: () => syncService.requestSync(),
  });
  return {
    isFirstSyncPending: isIncomplete,
    error,
    isRefreshing: isPending,
    refresh: mutate,
  };
}
