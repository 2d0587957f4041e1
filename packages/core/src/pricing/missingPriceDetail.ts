import {MESSAGES} from '../common';
import type {CardIdentity, Slab} from '../identity';

export type PriceDetail = 'name' | 'printing' | 'slab_grade';

/** Returns the detail without which a search would pool different cards or grades, or null when none is missing. */
export function findMissingPriceDetail(
  card: CardIdentity & {slab: Pick<Slab, 'grade'> | null},
): PriceDetail | null {
  if (card.subjectName === MESSAGES.unknownCard) {
    return 'name';
  }
  if (!card.cardNumber && !card.setName && !(card.year && card.manufacturer)) {
    return 'printing';
  }
  return card.slab?.grade === null ? 'slab_grade' : null;
}
