import {
  addNumberSign,
  type Card,
  type Category,
  DEFAULT_CURRENCY,
  escapeFormula,
  type GradingCompany,
  isRewrittenBySpreadsheet,
  isSportsCategory,
} from '@mintgauge/core';
import {compact, escape as escapeHtml} from 'es-toolkit';
import type {ExportRecord} from './ExportRecord';
import {type CsvColumn, formatCsv} from './formatCsv';

/** Seller Hub recognises the template by its first line, including the space. Its own file has four such lines. */
const INFO_LINES = [
  '#INFO,Version=0.0.2,Template= eBay-draft-listings-template_US',
  '#INFO Upload this file in Seller Hub under Reports > Uploads.',
  '#INFO Each row becomes a draft. Nothing is listed until you complete it.',
  '#INFO Add photos and check the price and condition of each draft.',
];
const MAX_TITLE_LENGTH = 80;
const CATEGORY_IDS = {sports: 261328, game: 183454};
const CONDITION_IDS = {graded: 2750, ungraded: 4000};

const GRADERS: Record<GradingCompany, string> = {
  PSA: 'Professional Sports Authenticator (PSA) - (ID: 275010)',
  BGS: 'Beckett Grading Services (BGS) - (ID: 275013)',
  CGC: 'Certified Guaranty Company (CGC) - (ID: 275015)',
  SGC: 'Sportscard Guaranty Corporation (SGC) - (ID: 275016)',
  TAG: 'Technical Authentication & Grading (TAG) - (ID: 2750115)',
};

const NEAR_MINT = 'Near mint or better - (ID: 400010)';
/** Each `minGrade` is the grade that the hobby calls Near Mint, Excellent, Very Good or Poor. */
const UNGRADED_CONDITIONS = [
  {minGrade: 7, sports: NEAR_MINT, game: NEAR_MINT},
  {
    minGrade: 5,
    sports: 'Excellent - (ID: 400011)',
    game: 'Lightly played (Excellent) - (ID: 400015)',
  },
  {
    minGrade: 3,
    sports: 'Very good - (ID: 400012)',
    game: 'Moderately played (Very good) - (ID: 400016)',
  },
  {
    minGrade: 1,
    sports: 'Poor - (ID: 400013)',
    game: 'Heavily played (Poor) - (ID: 400017)',
  },
];

const SPORT_NAMES: Partial<Record<Category, string>> = {
  baseball: 'Baseball',
  basketball: 'Basketball',
  football: 'Football',
  hockey: 'Ice Hockey',
  soccer: 'Soccer',
};
const GAME_NAMES: Partial<Record<Category, string>> = {
  pokemon: 'Pokémon TCG',
  mtg: 'Magic: The Gathering',
  yugioh: 'Yu-Gi-Oh! TCG',
};

function getListingKind({category}: Card): 'sports' | 'game' {
  return isSportsCategory(category) ? 'sports' : 'game';
}

function describePrinting(card: Card, setName = card.setName): string {
  const isInSetName = (part: string | number): boolean =>
    setName?.toLowerCase().includes(String(part).toLowerCase()) ?? false;
  return compact([
    ...compact([card.year, card.manufacturer]).filter(
      part => !isInSetName(part),
    ),
    setName,
    card.subjectName,
    addNumberSign(card.cardNumber),
    card.variant,
    card.serialNumber,
    card.language !== 'English' && card.language,
  ]).join(' ');
}

function describeSlab({slab}: Card): string {
  return slab ? compact([slab.company, slab.grade]).join(' ') : '';
}

/** A long title loses its manufacturer, then its set, then its end. The slab's grade always stays. */
function createTitle(card: Card): string {
  const slabSuffix = card.slab ? ` ${describeSlab(card)}` : '';
  // One character is reserved for the apostrophe of an escape.
  const maxLength = MAX_TITLE_LENGTH - slabSuffix.length - 1;
  const shortCard = {...card, manufacturer: null};
  const printing =
    [describePrinting(card), describePrinting(shortCard)].find(
      text => text.length <= maxLength,
    ) ??
    [...describePrinting(shortCard, null)]
      .slice(0, maxLength)
      .join('')
      .trimEnd();
  return printing + slabSuffix;
}

function getUngradedCondition({
  card,
  report,
}: ExportRecord): string | undefined {
  return report && !card.slab
    ? UNGRADED_CONDITIONS.find(({minGrade}) => report.overall >= minGrade)?.[
        getListingKind(card)
      ]
    : undefined;
}

/** eBay numbers the half grades from 10 downward. */
function getSlabGrade({card: {slab}}: ExportRecord): string | null {
  return slab?.grade && Number.isInteger(slab.grade * 2)
    ? `${slab.grade} - (ID: 27502${(10 - slab.grade) * 2})`
    : null;
}

/** Only a slab makes a card "Graded". This app's grade suggests the ungraded condition and appears nowhere as a number. */
const DRAFT_COLUMNS: readonly CsvColumn[] = [
  [
    'Action(SiteID=US|Country=US|Currency=USD|Version=1193|CC=UTF-8)',
    () => 'Draft',
  ],
  ['Custom label (SKU)', ({card}) => card.id],
  ['Category ID', ({card}) => CATEGORY_IDS[getListingKind(card)]],
  ['Title', ({card}) => createTitle(card)],
  ['UPC', () => null],
  [
    'Price',
    ({card}) =>
      card.currency === DEFAULT_CURRENCY ? card.estimatedValue : null,
  ],
  ['Quantity', ({card}) => card.quantity],
  // A signed image URL would expire before eBay reads it.
  ['Item photo URL', () => null],
  [
    'Condition ID',
    ({card}) => (card.slab ? CONDITION_IDS.graded : CONDITION_IDS.ungraded),
  ],
  [
    'Description',
    ({card}) =>
      `<p>${escapeHtml(describePrinting(card))}</p><p>${describeSlab(card) || 'Ungraded'}. See the photos for condition.</p>`,
  ],
  ['Format', () => 'FixedPrice'],
  ['CD:Card Condition - (ID: 40001)', getUngradedCondition],
  [
    'CD:Professional Grader - (ID: 27501)',
    ({card}) => card.slab && GRADERS[card.slab.company],
  ],
  ['CD:Grade - (ID: 27502)', getSlabGrade],
  [
    'CDA:Certification Number - (ID: 27503)',
    ({card}) => card.slab?.certificateNumber,
  ],
  ['C:Sport', ({card}) => SPORT_NAMES[card.category]],
  ['C:Game', ({card}) => GAME_NAMES[card.category]],
  [
    'C:Player/Athlete',
    ({card}) => (isSportsCategory(card.category) ? card.subjectName : null),
  ],
  [
    'C:Card Name',
    ({card}) => (isSportsCategory(card.category) ? null : card.subjectName),
  ],
  ['C:Set', ({card}) => card.setName],
  [
    'C:Card Number',
    ({card: {cardNumber}}) =>
      cardNumber && isRewrittenBySpreadsheet(cardNumber)
        ? addNumberSign(cardNumber)
        : cardNumber,
  ],
  ['C:Manufacturer', ({card}) => card.manufacturer],
  ['C:Year Manufactured', ({card}) => card.year],
  ['C:Parallel/Variety', ({card}) => card.variant],
  ['C:Language', ({card}) => card.language],
];

/** Returns a Seller Hub draft upload. eBay would publish an escape's apostrophe, so only formulas get one. */
export function formatEbayDraftCsv(records: readonly ExportRecord[]): string {
  return formatCsv(DRAFT_COLUMNS, records, {
    preambleLines: INFO_LINES,
    escapeText: escapeFormula,
  });
}
