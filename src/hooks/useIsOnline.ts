import {useStore} from 'zustand';
import {useAppServices} from '../context/ServicesContext';

/** Returns false without a network and while the server is unreachable. */
export function useIsOnline(): boolean {
  return useStore(useAppServices().connection.isOnlineStore);
}
