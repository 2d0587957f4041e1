import {useCallback, useEffect, useState} from 'react';
import {useUserServices} from '../context/ServicesContext';
import type {CollectionFilter} from '../services/replica/collectionQuery';

export interface CardSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with no card selected. */
  selectNone(): void;
  /** Adds every card that matches `filter`, including those of pages that are not loaded. */
  selectMatching(filter: CollectionFilter): Promise<void>;
  /** Also enters selection mode. */
  toggleCard(cardId: string): void;
  endSelection(): void;
}

export function useCardSelection(): CardSelection {
  const {repository} = useUserServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );

  // A card that another device deletes would make the server refuse the whole selection.
  useEffect(
    () =>
      repository.changeStore.subscribe(changes => {
        const deletedIds = new Set(changes.deletedIds);
        if (deletedIds.size > 0) {
          setSelectedIds(
            ids => ids && new Set([...ids].filter(id => !deletedIds.has(id))),
          );
        }
      }),
    [repository],
  );

  return {
    selectedIds,
    selectNone: () => setSelectedIds(new Set()),
    async selectMatching(filter) {
      const matchingIds = await repository.listCardIds(filter);
      setSelectedIds(ids => ids && new Set([...ids, ...matchingIds]));
    },
    toggleCard: useCallback(
      cardId =>
        setSelectedIds(ids => {
          const nextIds = new Set(ids);
          return nextIds.delete(cardId) ? nextIds : nextIds.add(cardId);
        }),
      [],
    ),
    endSelection: useCallback(() => setSelectedIds(null), []),
  };
}
