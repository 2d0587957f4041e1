import {type Category, isSportsCategory} from '@mintgauge/core';
import type {CardFields, NameCandidate} from '../CardReading';
import {
  CODED_MAGIC_SETS,
  EARLY_MAGIC_SETS,
  NUMBERED_MAGIC_SETS,
} from '../facts/magicSets';
import {type CardSet, parseTable} from '../facts/parseFacts';
import {
  JAPANESE_POKEMON_SETS,
  POKEMON_SETS,
  WIZARDS_SETS,
} from '../facts/pokemonSets';
import {YUGIOH_SETS} from '../facts/yugiohSets';
import {estimateExactProbability} from '../games/findTitles';
import type {CardLine} from '../SideReading';
import {findReleaseManufacturer} from '../sports/findProduct';
import {formatPersonName, formatTitle} from '../text/formatName';
import {containsPhrase, createPhrase} from '../text/phrases';
import {removeDuplicates, selectDistinctNames} from '../text/printedFields';
import {createNumberKey, createTextKey} from '../text/textKeys';
import type {SlabLabel} from './parseSlabLabel';

const SETS_BY_CATEGORY: Partial<Record<Category, CardSet[]>> = {
  mtg: [...EARLY_MAGIC_SETS, ...NUMBERED_MAGIC_SETS, ...CODED_MAGIC_SETS],
  pokemon: [...POKEMON_SETS, ...JAPANESE_POKEMON_SETS],
  yugioh: YUGIOH_SETS,
};
const RELEASE_ABBREVIATIONS = new Map(
  parseTable(`
    UD|UPPER DECK; U.D.|UPPER DECK; OPC|O-PEE-CHEE; EPL|PREMIER LEAGUE; UCL|UEFA CHAMPIONS LEAGUE
    BOW.|BOWMAN; CHR.|CHROME; COLL.|COLLECTION; NATL.|NATIONAL
  `).map(([abbreviation, expansion]) => [abbreviation, expansion]),
);
// Graders add the finish or rarity to a game card's name: "FA/PIKACHU", "CHARIZARD-HOLO", "COUNTERSPELL U :B:".
const GAME_NAME_EXTRAS_PATTERN =
  /^F\.?A\.? ?\/|[- ](?:REV\.? ?|REVERSE )?(?:HOLO|FOIL).*|(?: :?(?:[CURMWBKGA]|[US]R|SCR|UER|ERR|UTR):?)+$/g;

function createLabelName(
  nameLine: CardLine,
  category: Category,
): NameCandidate {
  return {
    text: isSportsCategory(category)
      ? formatPersonName(nameLine.text)
      : formatTitle(nameLine.text.replace(GAME_NAME_EXTRAS_PATTERN, '')),
    confidence: estimateExactProbability(nameLine),
  };
}

function mergeNames(
  cardNames: NameCandidate[],
  labelName: NameCandidate,
): NameCandidate[] {
  // The label abbreviates and has no lower case, so a name on the card that it confirms is the better spelling.
  const confirmedName = cardNames.find(
    name => createTextKey(name.text) === createTextKey(labelName.text),
  );
  const names = confirmedName
    ? [{...confirmedName, confidence: 0.98}, ...cardNames]
    : [labelName, ...cardNames];
  return selectDistinctNames(
    names.sort((first, second) => second.confidence - first.confidence),
  );
}

function findNamedSet(
  label: SlabLabel,
  category: Category,
): CardSet | undefined {
  const text = createPhrase(
    `${label.releaseName} ${label.variety}`.replace('POKEMON GAME', 'BASE SET'),
  );
  return (SETS_BY_CATEGORY[category] ?? [])
    .filter(
      set =>
        set.year === label.year &&
        containsPhrase(
          text,
          createPhrase(set.name.replace(/^Limited Edition | Edition$/, '')),
        ),
    )
    .sort((first, second) => second.name.length - first.name.length)
    .at(0);
}

function readGameRelease(
  fields: CardFields,
  label: SlabLabel,
  category: Category,
): Partial<CardFields> {
  const set = findNamedSet(label, category);
  const text = `${label.releaseName} ${label.nameLine?.text} ${label.variety}`;
  const finish = /REV\.? ?(?:ERSE )?(?:HOLO|FOIL)/.test(text)
    ? 'Reverse holo'
    : /HOLO/.test(text) && 'Holo';
  return {
    ...(set && {setName: set.name, likelySets: [set]}),
    ...(set &&
      WIZARDS_SETS.includes(set) && {manufacturer: 'Wizards of the Coast'}),
    variant:
      [
        /[1I]?ST ?ED/.test(text) && '1st edition',
        /SHADOWLESS/.test(text) && 'Shadowless',
        finish,
      ]
        .filter(Boolean)
        .join(', ') || fields.variant,
    language: /JAPANESE|\bJPN?\b/.test(text) ? 'Japanese' : fields.language,
  };
}

function readSportsRelease(
  fields: CardFields,
  {releaseName, variety, year}: SlabLabel,
): Partial<CardFields> {
  const expandedName = releaseName
    ?.split(' ')
    .map(word => RELEASE_ABBREVIATIONS.get(word) ?? word)
    .join(' ');
  return {
    setName: expandedName
      ? formatTitle(expandedName.replace(/^PANINI (?=.)/, ''))
      : fields.setName,
    manufacturer:
      findReleaseManufacturer(expandedName ?? '', year) ?? fields.manufacturer,
    variant: variety === null ? fields.variant : formatTitle(variety),
  };
}

/** Completes what the card says with its label, which a grader has researched and which is printed clearly. */
export function applySlabLabel(
  fields: CardFields,
  label: SlabLabel,
  category: Category,
): CardFields {
  const labelNumbers = label.cardNumber === null ? [] : [label.cardNumber];
  // The card's own form, such as "4/102" or "A-EF", is fuller than the label's "4" or "AEF".
  const confirmedNumbers = fields.cardNumbers.filter(cardNumber =>
    labelNumbers.map(createNumberKey).includes(createNumberKey(cardNumber)),
  );
  return {
    ...fields,
    names:
      label.nameLine === null
        ? fields.names
        : mergeNames(fields.names, createLabelName(label.nameLine, category)),
    year: label.year ?? fields.year,
    cardNumbers: removeDuplicates([
      ...confirmedNumbers,
      ...labelNumbers,
      ...fields.cardNumbers,
    ]),
    ...(category in SETS_BY_CATEGORY
      ? readGameRelease(fields, label, category)
      : readSportsRelease(fields, label)),
    // A game's set can share its name with a sports product line.
    ...(category === 'other_tcg' &&
      fields.manufacturer !== null && {manufacturer: fields.manufacturer}),
  };
}
