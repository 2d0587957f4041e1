import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {REPLICA_QUERY_KEY} from '../context/queryClient';
import {useUserServices} from '../context/ServicesContext';
import type {ApiClient} from '../services/api/ApiClient';
import type {ChangeSet} from '../services/replica/changeStatements';
import type {CollectionRepository} from '../services/replica/CollectionRepository';

export type Mutation<Input, Output = void> = UseMutationResult<
  Output,
  Error,
  Input
>;

/** Reads the replica, and again after each change. `keyParts` lists everything that `readReplica` depends on. */
export function useReplicaQuery<Data>(
  keyParts: readonly unknown[],
  readReplica: (repository: CollectionRepository) => Promise<Data>,
  options: {keepsPreviousData?: boolean} = {},
): UseQueryResult<Data> {
  const {repository} = useUserServices();
  return useQuery({
    queryKey: [REPLICA_QUERY_KEY, ...keyParts],
    queryFn: () => readReplica(repository),
    staleTime: Infinity,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** A request that changes server records. It succeeds once the replica has the change. */
export function useServerMutation<Input, Reply>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Reply>,
  getChanges?: (reply: Reply, input: Input) => ChangeSet,
): Mutation<Input, Reply> {
  const {api, syncService} = useUserServices();
  return useMutation({
    mutationFn: input =>
      syncService.runMutation(
        () => sendRequest(api, input),
        getChanges && (reply => getChanges(reply, input)),
      ),
  });
}

/** A request that deletes the record with the given id. */
export function useDeletion(
  sendRequest: (api: ApiClient, id: string) => Promise<void>,
): Mutation<string> {
  return useServerMutation(sendRequest, (_reply, id) => ({deletedIds: [id]}));
}
