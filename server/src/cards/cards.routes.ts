import {
  bulkSaveSchema,
  cardIdListSchema,
  cardPatchSchema,
  cardSchema,
  idParamsSchema,
} from '@mintgauge/core';
import type {ApiInstance} from '../http/ApiInstance';
import {createImageUrlSigner} from '../images/signedUrls';
import type {ServerDependencies} from '../ServerDependencies';
import {mapCardRow} from './cards.mapper';
import {deleteCards, patchCard, requireCard, saveCards} from './cards.service';

export function registerCardRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  const config = {auth: 'user'} as const;
  const schema = {params: idParamsSchema, response: {200: cardSchema}};

  app.get('/cards/:id', {config, schema}, async request => {
    const card = await requireCard(
      dependencies.pool,
      request.userId,
      request.params.id,
    );
    return mapCardRow(card, createImageUrlSigner(dependencies, request));
  });

  app.patch(
    '/cards/:id',
    {config, schema: {...schema, body: cardPatchSchema}},
    async request => {
      const card = await patchCard(
        dependencies,
        request.userId,
        request.params.id,
        request.body,
      );
      return mapCardRow(card, createImageUrlSigner(dependencies, request));
    },
  );

  app.delete(
    '/cards/:id',
    {config, schema: {params: idParamsSchema}},
    async (request, reply) => {
      await deleteCards(dependencies.pool, request.userId, [request.params.id]);
      return reply.status(204).send();
    },
  );

  app.post(
    '/cards/delete',
    {config, schema: {body: cardIdListSchema}},
    async (request, reply) => {
      await deleteCards(
        dependencies.pool,
        request.userId,
        request.body.cardIds,
      );
      return reply.status(204).send();
    },
  );

  app.post(
    '/cards/save',
    {config, schema: {body: bulkSaveSchema}},
    async (request, reply) => {
      await saveCards(dependencies, request.userId, request.body);
      return reply.status(204).send();
    },
  );
}
