import type {ExistingCard} from './imports.repository';
import type {ImportRow} from './rows/parseRow';

/**
 * Returns the rows that the user's cards do not account for. Each card accounts for the row that it was exported as and
 * for the row that it was imported from, so identical rows within one file all count.
 */
export function selectNewRows(
  rows: readonly ImportRow[],
  existingCards: readonly ExistingCard[],
): ImportRow[] {
  const cardsById = new Map<string | null, ExistingCard>(
    existingCards.map(card => [card.id, card]),
  );
  const exportedRowsByCard = new Map<ExistingCard, ImportRow>();
  for (const row of rows) {
    const card = cardsById.get(row.sourceCardId);
    if (card) {
      // A row that was copied in a spreadsheet to start a new card repeats the id. The name shows the original.
      const earlierName = exportedRowsByCard.get(card)?.card.subjectName;
      if (
        earlierName === undefined ||
        (earlierName !== card.subject_name &&
          row.card.subjectName === card.subject_name)
      ) {
        exportedRowsByCard.set(card, row);
      }
    }
  }
  const exportedRows = new Set(exportedRowsByCard.values());

  const cardCounts = new Map<string | null, number>();
  for (const {fingerprint} of existingCards) {
    cardCounts.set(fingerprint, (cardCounts.get(fingerprint) ?? 0) + 1);
  }
  return rows.filter(row => {
    if (exportedRows.has(row)) {
      return false;
    }
    const cardCount = cardCounts.get(row.fingerprint) ?? 0;
    cardCounts.set(row.fingerprint, cardCount - 1);
    return cardCount <= 0;
  });
}
