import type {CollectionTotals} from '../../services/replica/collectionQuery';
import {formatCount, formatMoney} from '../../utils/formatters';

/** Formats a group of cards, such as "12 cards · $340.00". A group with no priced card has no amount. */
export function formatTotals(totals: CollectionTotals | undefined): string {
  const countText = formatCount(totals?.cardCount ?? 0, 'card');
  return totals && totals.unpricedCount < totals.cardCount
    ? `${countText} · ${formatMoney(totals.totalValue)}`
    : countText;
}

/** Formats a sum of values, which is a dash until a card has a price. */
export function formatTotalValue(totalValue: number): string {
  return totalValue > 0 ? formatMoney(totalValue) : '—';
}
