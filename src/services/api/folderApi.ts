import {type Folder, type FolderInput, folderSchema} from '@mintgauge/core';
import type {ApiClient} from './ApiClient';

export interface FolderRename extends FolderInput {
  folderId: string;
}

export function createFolder(
  api: ApiClient,
  input: FolderInput,
): Promise<Folder> {
  return api.request({
    method: 'POST',
    path: '/folders',
    body: input,
    schema: folderSchema,
  });
}

export function renameFolder(
  api: ApiClient,
  {folderId, name}: FolderRename,
): Promise<Folder> {
  return api.request({
    method: 'PATCH',
    path: `/folders/${folderId}`,
    body: {name},
    schema: folderSchema,
  });
}

export function deleteFolder(api: ApiClient, folderId: string): Promise<void> {
  return api.request({method: 'DELETE', path: `/folders/${folderId}`});
}
