import type {Queryable} from '../database/pool';
import {findOwnedRow, insertRow, updateRow} from '../database/rows';
import type {FolderRow} from './folders.mapper';

export async function listFolderRows(
  database: Queryable,
  userId: string,
): Promise<FolderRow[]> {
  const {rows} = await database.query<FolderRow>(
    'SELECT * FROM folders WHERE user_id = $1 ORDER BY sort_index, name',
    [userId],
  );
  return rows;
}

export function findFolderRow(
  database: Queryable,
  userId: string,
  folderId: string,
): Promise<FolderRow | null> {
  return findOwnedRow<FolderRow>(database, 'folders', userId, folderId);
}

export function insertFolderRow(
  database: Queryable,
  columns: Omit<FolderRow, 'id'>,
): Promise<FolderRow> {
  return insertRow<FolderRow>(database, 'folders', columns);
}

export function updateFolderName(
  database: Queryable,
  folderId: string,
  name: string,
): Promise<FolderRow> {
  return updateRow<FolderRow>(database, 'folders', folderId, {name});
}

export async function deleteFolderRow(
  database: Queryable,
  folderId: string,
): Promise<void> {
  await database.query('DELETE FROM folders WHERE id = $1', [folderId]);
}
