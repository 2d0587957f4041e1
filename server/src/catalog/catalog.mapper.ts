import type {CardIdentity} from '@mintgauge/core';
import type {CatalogCard} from './CatalogEntry';

/** Pokémon and Lorcana cards print "number/set size", and sellers list them that way; catalogs store the two apart. */
function formatCardNumber({
  category,
  cardNumber,
  setName,
  setSize,
}: CatalogCard): string | null {
  const printsSetSize =
    (category === 'pokemon' || category === 'other_tcg') &&
    !/promo/i.test(setName ?? '');
  if (
    !printsSetSize ||
    setSize === null ||
    cardNumber === null ||
    !/^\d+$/.test(cardNumber)
  ) {
    return cardNumber;
  }
  return `${cardNumber}/${String(setSize).padStart(cardNumber.length, '0')}`;
}

export function mapCatalogCard(card: CatalogCard): CardIdentity {
  const {category, subjectName, year, setName, manufacturer, language} = card;
  return {
    category,
    subjectName,
    year,
    setName,
    manufacturer,
    cardNumber: formatCardNumber(card),
    variant: null,
    language,
  };
}
