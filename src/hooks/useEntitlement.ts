import type {Entitlement} from '@mintgauge/core';
import type {UseQueryResult} from '@tanstack/react-query';
import {useReplicaQuery} from './useReplica';

/** Returns the entitlement as of the latest sync or grade; null before the first one. */
export function useEntitlement(): UseQueryResult<Entitlement | null> {
  return useReplicaQuery(['entitlement'], repository =>
    repository.getEntitlement(),
  );
}
