import type {Folder} from '@mintgauge/core';

export interface FolderRow {
  id: string;
  user_id: string;
  name: string;
  sort_index: number;
}

export function mapFolderRow(row: FolderRow): Folder {
  return {
    id: row.id,
    userId: row.user_id,
    name: row.name,
    sortIndex: row.sort_index,
  };
}
