import type {BulkSave, Card, GradeReport} from '@mintgauge/core';
import type {UseQueryResult} from '@tanstack/react-query';
import {
  type CardUpdate,
  deleteCard,
  deleteCards,
  deleteReport,
  saveCards,
  updateCard,
} from '../services/api/cardApi';
import type {CollectionCard} from '../services/replica/collectionQuery';
import {
  type Mutation,
  useDeletion,
  useReplicaQuery,
  useServerMutation,
} from './useReplica';

/** The data is null once the card is deleted. */
export function useCard(cardId: string): UseQueryResult<CollectionCard | null> {
  return useReplicaQuery(['card', cardId], repository =>
    repository.findCard(cardId),
  );
}

/** Returns the card's reports, newest first. */
export function useReports(cardId: string): UseQueryResult<GradeReport[]> {
  return useReplicaQuery(['reports', cardId], repository =>
    repository.listReports(cardId),
  );
}

export function useUpdateCard(): Mutation<CardUpdate, Card> {
  return useServerMutation(updateCard, card => ({cards: [card]}));
}

export function useDeleteCard(): Mutation<string> {
  return useDeletion(deleteCard);
}

/** Puts cards in a folder, saving any that are not in the collection yet. */
export function useSaveCards(): Mutation<BulkSave> {
  return useServerMutation(saveCards);
}

export function useDeleteCards(): Mutation<string[]> {
  return useServerMutation(deleteCards, (_reply, deletedIds) => ({deletedIds}));
}

export function useDeleteReport(): Mutation<string> {
  return useDeletion(deleteReport);
}
