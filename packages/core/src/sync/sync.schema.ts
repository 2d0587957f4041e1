import {z} from 'zod';
import {cardSchema, folderSchema} from '../cards';
import {idSchema} from '../common';
import {gradeReportSchema} from '../grading';
import {priceSnapshotSchema} from '../pricing';

export const syncQuerySchema = z.object({cursor: z.string().optional()});

export const syncPageSchema = z.object({
  cards: z.array(cardSchema),
  folders: z.array(folderSchema),
  reports: z.array(gradeReportSchema),
  priceSnapshots: z.array(priceSnapshotSchema),
  /** Ids of deleted cards, folders, reports and snapshots. */
  deletedIds: z.array(idSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;
