import type {Folder, FolderInput} from '@mintgauge/core';
import type {UseQueryResult} from '@tanstack/react-query';
import {
  createFolder,
  deleteFolder,
  type FolderRename,
  renameFolder,
} from '../services/api/folderApi';
import {
  type Mutation,
  useDeletion,
  useReplicaQuery,
  useServerMutation,
} from './useReplica';

export function useFolders(): UseQueryResult<Folder[]> {
  return useReplicaQuery(['folders'], repository => repository.listFolders());
}

export function useCreateFolder(): Mutation<FolderInput, Folder> {
  return useServerMutation(createFolder, folder => ({folders: [folder]}));
}

export function useRenameFolder(): Mutation<FolderRename, Folder> {
  return useServerMutation(renameFolder, folder => ({folders: [folder]}));
}

/** The folder's cards stay in the collection. */
export function useDeleteFolder(): Mutation<string> {
  return useDeletion(deleteFolder);
}
