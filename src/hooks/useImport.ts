import type {ImportResult} from '@mintgauge/core';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {usePlatform} from '../context/PlatformContext';
import {useUserServices} from '../context/ServicesContext';
import type {PickedDocument} from '../platform';
import {type ImportRequest, uploadImport} from '../services/api/importApi';
import {type Mutation, useServerMutation} from './useReplica';

/** Gives null when the user cancels. */
export function usePickImportDocument(): Mutation<void, PickedDocument | null> {
  const {documentPicker} = usePlatform();
  return useMutation({mutationFn: () => documentPicker.pickCsvDocument()});
}

/**
 * Runs the import as a dry run. While changed options load, it keeps the earlier preview. `selectionId` identifies one
 * use of the picker, which may return the same URI for an edited file.
 */
export function useImportPreview(
  selectionId: number,
  {document, options}: ImportRequest,
): UseQueryResult<ImportResult> {
  const {fileSystem} = usePlatform();
  const {api} = useUserServices();
  return useQuery({
    queryKey: ['importPreview', selectionId, options],
    queryFn: () =>
      uploadImport(api, fileSystem, {
        document,
        options: {...options, dryRun: true},
      }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useImport(): Mutation<ImportRequest, ImportResult> {
  const {fileSystem} = usePlatform();
  return useServerMutation((api, request: ImportRequest) =>
    uploadImport(api, fileSystem, request),
  );
}
