import {z} from 'zod';
import {cardSchema, folderSchema} from '../cards';
import {idSchema} from '../common';
import {gradeReportSchema} from '../grading';
import {priceSnapshotSchema} from '../pricing';

/** "VERSION.RECORD_ID". Clients treat it as opaque; an empty or absent cursor starts from the beginning. */
const CURSOR_PATTERN = /^(\d{1,16}\.[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?$/;

export const syncQuerySchema = z.object({
  cursor: z
    .string()
    .regex(CURSOR_PATTERN, 'cursor must come from an earlier /sync reply')
    .optional(),
});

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
