import {type Card, type CardPatch, cardSchema} from '@mintgauge/core';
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
