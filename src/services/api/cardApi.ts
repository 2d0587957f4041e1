import {
  type BulkSave,
  type Card,
  type CardPatch,
  cardSchema,
  MAX_BULK_CARD_COUNT,
  MINUTE_MS,
} from '@mintgauge/core';
import {chunk} from 'es-toolkit';
import type {ApiClient} from './ApiClient';

export interface CardUpdate {
  cardId: string;
  patch: CardPatch;
}

export function updateCard(
  api: ApiClient,
  {cardId, patch}: CardUpdate,
): Promise<Card> {
  return api.request({
    method: 'PATCH',
    path: `/cards/${cardId}`,
    body: patch,
    schema: cardSchema,
  });
}

export function deleteCard(api: ApiClient, cardId: string): Promise<void> {
  return api.request({method: 'DELETE', path: `/cards/${cardId}`});
}

export function deleteReport(api: ApiClient, reportId: string): Promise<void> {
  return api.request({method: 'DELETE', path: `/reports/${reportId}`});
}

async function sendBulkRequests(
  api: ApiClient,
  path: string,
  body: {cardIds: string[]},
): Promise<void> {
  for (const cardIds of chunk(body.cardIds, MAX_BULK_CARD_COUNT)) {
    await api.request({
      method: 'POST',
      path,
      body: {...body, cardIds},
      timeoutMs: MINUTE_MS,
    });
  }
}

export function saveCards(api: ApiClient, input: BulkSave): Promise<void> {
  return sendBulkRequests(api, '/cards/save', input);
}

export function deleteCards(api: ApiClient, cardIds: string[]): Promise<void> {
  return sendBulkRequests(api, '/cards/delete', {cardIds});
}
