import type {Folder} from '@mintgauge/core';
import {runInUserTransaction} from '../auth/runInUserTransaction';
import type {Pool, Queryable} from '../database/pool';
import {ApiError, requireFound} from '../http/ApiError';
import {type FolderRow, mapFolderRow} from './folders.mapper';
import {
  deleteFolderRow,
  findFolderRow,
  insertFolderRow,
  listFolderRows,
  updateFolderName,
} from './folders.repository';

function requireUnusedName(folders: FolderRow[], name: string): void {
  if (
    folders.some(folder => folder.name.toLowerCase() === name.toLowerCase())
  ) {
    throw new ApiError(
      409,
      'folder_name_taken',
      'You already have a folder with that name.',
    );
  }
}

export async function requireFolder(
  database: Queryable,
  userId: string,
  folderId: string,
): Promise<FolderRow> {
  return requireFound(
    await findFolderRow(database, userId, folderId),
    'folder',
  );
}

export async function listFolders(
  pool: Pool,
  userId: string,
): Promise<Folder[]> {
  return (await listFolderRows(pool, userId)).map(mapFolderRow);
}

export function createFolder(
  pool: Pool,
  userId: string,
  name: string,
): Promise<Folder> {
  return runInUserTransaction(pool, userId, async transaction => {
    const folders = await listFolderRows(transaction, userId);
    requireUnusedName(folders, name);
    const sortIndex = (folders.at(-1)?.sort_index ?? -1) + 1;
    return mapFolderRow(
      await insertFolderRow(transaction, {
        user_id: userId,
        name,
        sort_index: sortIndex,
      }),
    );
  });
}

export function renameFolder(
  pool: Pool,
  userId: string,
  folderId: string,
  name: string,
): Promise<Folder> {
  return runInUserTransaction(pool, userId, async transaction => {
    const {id} = await requireFolder(transaction, userId, folderId);
    const folders = await listFolderRows(transaction, userId);
    requireUnusedName(
      folders.filter(folder => folder.id !== id),
      name,
    );
    return mapFolderRow(await updateFolderName(transaction, id, name));
  });
}

/** The folder's cards stay in the collection, in no folder. */
export function deleteFolder(
  pool: Pool,
  userId: string,
  folderId: string,
): Promise<void> {
  return runInUserTransaction(pool, userId, async transaction => {
    await requireFolder(transaction, userId, folderId);
    await deleteFolderRow(transaction, folderId);
  });
}
