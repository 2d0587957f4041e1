import {
  folderInputSchema,
  folderListSchema,
  folderSchema,
  idParamsSchema,
} from '@mintgauge/core';
import type {ApiInstance} from '../http/ApiInstance';
import type {ServerDependencies} from '../ServerDependencies';
import {
  createFolder,
  deleteFolder,
  listFolders,
  renameFolder,
} from './folders.service';

export function registerFolderRoutes(
  app: ApiInstance,
  {pool}: ServerDependencies,
): void {
  const config = {auth: 'user'} as const;
  const response = {200: folderSchema};

  app.get(
    '/folders',
    {config, schema: {response: {200: folderListSchema}}},
    async request => ({
      folders: await listFolders(pool, request.userId),
    }),
  );

  app.post(
    '/folders',
    {config, schema: {body: folderInputSchema, response}},
    request => createFolder(pool, request.userId, request.body.name),
  );

  app.patch(
    '/folders/:id',
    {
      config,
      schema: {params: idParamsSchema, body: folderInputSchema, response},
    },
    request =>
      renameFolder(pool, request.userId, request.params.id, request.body.name),
  );

  app.delete(
    '/folders/:id',
    {config, schema: {params: idParamsSchema}},
    async (request, reply) => {
      await deleteFolder(pool, request.userId, request.params.id);
      return reply.status(204).send();
    },
  );
}
