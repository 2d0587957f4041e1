import {z} from 'zod';
import {createTextSchema, idSchema, MAX_FOLDER_NAME_LENGTH} from '../common';

export const folderInputSchema = z.object({
  name: createTextSchema(MAX_FOLDER_NAME_LENGTH)
    .trim()
    .min(1, 'Enter a folder name.'),
});
export type FolderInput = z.infer<typeof folderInputSchema>;

export const folderSchema = z.object({
  id: idSchema,
  userId: idSchema,
  ...folderInputSchema.shape,
  sortIndex: z.int(),
});
export type Folder = z.infer<typeof folderSchema>;

export const folderListSchema = z.object({folders: z.array(folderSchema)});
