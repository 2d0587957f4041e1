import type {CardIdentity} from '@mintgauge/core';
import type {CatalogCard} from './CatalogEntry';

const FIRST_ZERO_PADDED_YEAR = 2020;

/** Pokémon and Lorcana cards print "number/set size", and sellers list them that way; catalogs store the two apart. */
function formatCardNumber({
  category,
  cardNumber,
  setName,
  setSize,
  year,
  language,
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
  const isPadded =
    language === 'Japanese' || (year ?? 0) >= FIRST_ZERO_PADDED_YEAR;
  return `${cardNumber}/${String(setSize).padStart(isPadded ? cardNumber.length : 0, '0')}`;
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
