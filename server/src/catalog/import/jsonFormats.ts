import {cardIdentitySchema, categorySchema} from '@mintgauge/core';
import {
  findReleaseManufacturer,
  LANGUAGES_BY_CODE,
  MAGIC_LIST_SET_NAME,
  parseYugiohNumber,
  YUGIOH_SETS,
} from '@mintgauge/vision';
import {z} from 'zod';
import {
  type CardRecord,
  type CatalogFormat,
  defineFormat,
  nameSchema,
} from './CatalogRecord';

// Wizards of the Coast published the English Pokémon game until this date.
const POKEMON_TRANSFER_DATE = '2003/06';
const SPORT_PATTERN = /\b(baseball|basketball|football|hockey|soccer)\b/i;
const RELEASE_SEASON_PATTERN = /^\d{4}(-\d{2,4})?/;

/** Text that starts with a year, such as a date or "1986-87 Fleer". */
const datedTextSchema = z
  .string()
  .refine(
    text => cardIdentitySchema.shape.year.safeParse(parseYear(text)).success,
    'Expected a year at the start',
  );

function parseYear(datedText: string): number {
  return Number(datedText.slice(0, 4));
}

function getLanguageName(isoCode: string): string | null {
  return (
    LANGUAGES_BY_CODE[
      {ja: 'JP', ko: 'KR', zhs: 'CS', zht: 'CT'}[isoCode] ??
        isoCode.toUpperCase()
    ] ?? null
  );
}

/** Returns one record per face, since a photo shows the name of only one. */
function createMagicRecords(
  name: string,
  printing: Omit<
    CardRecord,
    'kind' | 'category' | 'subjectName' | 'manufacturer'
  >,
): CardRecord[] {
  return name.split(' // ').map(subjectName => ({
    kind: 'card',
    category: 'mtg',
    subjectName,
    manufacturer: 'Wizards of the Coast',
    ...printing,
    // The List has run for years, and the sources date all of it by its first.
    year: printing.setName === MAGIC_LIST_SET_NAME ? null : printing.year,
  }));
}

export const POKEMON_SETS_FORMAT = defineFormat(
  'pokemon-tcg-data sets',
  ['printedTotal', 'releaseDate'],
  z.object({
    id: nameSchema,
    name: nameSchema,
    printedTotal: z.int32(),
    ptcgoCode: z.string().optional(),
    releaseDate: datedTextSchema,
  }),
  set => [
    {
      kind: 'pokemonSet',
      id: set.id,
      details: {
        setName: set.name === 'Base' ? 'Base Set' : set.name,
        setCode: set.ptcgoCode ?? set.id,
        year: parseYear(set.releaseDate),
        setSize: set.printedTotal,
        manufacturer:
          set.releaseDate < POKEMON_TRANSFER_DATE
            ? 'Wizards of the Coast'
            : 'The Pokémon Company',
      },
    },
  ],
);

const POKEMON_CARDS_FORMAT = defineFormat(
  'pokemon-tcg-data cards',
  ['supertype', 'number'],
  z.object({id: nameSchema, name: nameSchema, number: nameSchema}),
  (card, {pokemonSets}) => {
    const [setId] = card.id.split('-');
    const details = pokemonSets.get(setId);
    if (details === undefined) {
      throw new Error(
        `set "${setId}" is unknown; import pokemon-tcg-data's sets/en.json with or before this file`,
      );
    }
    return [
      {
        kind: 'card',
        category: 'pokemon',
        subjectName: card.name,
        cardNumber: card.number,
        language: 'English',
        ...details,
      },
    ];
  },
);

const SCRYFALL_FORMAT = defineFormat(
  'Scryfall',
  ['set_name', 'collector_number'],
  z.object({
    name: nameSchema,
    lang: z.string(),
    set: nameSchema,
    set_name: nameSchema,
    collector_number: nameSchema,
    released_at: datedTextSchema,
    digital: z.boolean().optional(),
  }),
  card =>
    card.digital
      ? []
      : createMagicRecords(card.name, {
          setName: card.set_name,
          setCode: card.set,
          year: parseYear(card.released_at),
          setSize: null,
          cardNumber: card.collector_number,
          language: getLanguageName(card.lang),
        }),
);

const MTGJSON_FORMAT = defineFormat(
  'MTGJSON set',
  ['meta', 'data'],
  z.object({
    data: z.object({
      name: nameSchema,
      code: nameSchema,
      releaseDate: datedTextSchema,
      baseSetSize: z.int32(),
      isOnlineOnly: z.boolean().optional(),
      cards: z.array(
        z.object({
          name: nameSchema,
          number: nameSchema,
          language: z.string().default('English'),
        }),
      ),
    }),
  }),
  ({data: set}) =>
    (set.isOnlineOnly ? [] : set.cards).flatMap(card =>
      createMagicRecords(card.name, {
        setName: set.name,
        setCode: set.code,
        year: parseYear(set.releaseDate),
        setSize: set.baseSetSize,
        cardNumber: card.number,
        language: card.language,
      }),
    ),
);

const YGOPRODECK_FORMAT = defineFormat(
  'YGOPRODeck',
  ['id', 'desc', 'type'],
  z.object({
    id: z.int().nonnegative(),
    name: nameSchema,
    card_sets: z
      .array(z.object({set_name: nameSchema, set_code: z.string()}))
      .default([]),
  }),
  card => [
    {
      kind: 'passcode',
      passcode: String(card.id).padStart(8, '0'),
      subjectName: card.name,
    },
    ...card.card_sets.map((printing): CardRecord => {
      const [setCode] = printing.set_code.split('-');
      return {
        kind: 'card',
        category: 'yugioh',
        subjectName: card.name,
        // The file has no dates.
        year: YUGIOH_SETS.find(set => set.code === setCode)?.year ?? null,
        setName: printing.set_name,
        setCode,
        setSize: null,
        manufacturer: 'Konami',
        cardNumber: printing.set_code,
        language: parseYugiohNumber(printing.set_code)?.language ?? 'English',
      };
    }),
  ],
);

const LORCAST_FORMAT = defineFormat(
  'Lorcast',
  ['inkwell', 'collector_number'],
  z.object({
    name: nameSchema,
    version: z.string().nullish(),
    lang: z.string(),
    released_at: datedTextSchema,
    collector_number: nameSchema,
    set: z.object({code: nameSchema, name: nameSchema}),
  }),
  card => [
    {
      kind: 'card',
      category: 'other_tcg',
      subjectName: [card.name, card.version].filter(Boolean).join(' - '),
      year: parseYear(card.released_at),
      setName: card.set.name,
      setCode: card.set.code,
      setSize: null,
      manufacturer: 'Ravensburger',
      cardNumber: card.collector_number,
      language: getLanguageName(card.lang),
    },
  ],
);

const CARDLISTS_FORMAT = defineFormat(
  'CardLists',
  ['name', 'sets'],
  z.object({
    name: datedTextSchema,
    sets: z.array(
      z.object({
        name: nameSchema,
        cards: z
          .array(z.object({name: nameSchema, number: z.string().optional()}))
          .default([]),
      }),
    ),
  }),
  (release, {filePath}) => {
    // The repository files each release under its sport.
    const sport = SPORT_PATTERN.exec(
      `${release.name} ${filePath}`,
    )?.[0].toLowerCase();
    const category = categorySchema.parse(sport ?? 'other_sport');
    const year = parseYear(release.name);
    const releaseName = release.name
      .replace(RELEASE_SEASON_PATTERN, '')
      .replace(SPORT_PATTERN, '')
      .replace(/\s+/g, ' ')
      .trim();
    const manufacturer = findReleaseManufacturer(releaseName, year);
    return release.sets.flatMap(set =>
      set.cards.map((card): CardRecord => ({
        kind: 'card',
        category,
        subjectName: card.name,
        year,
        setName: /^Base( Set)?$/i.test(set.name)
          ? releaseName
          : `${releaseName} - ${set.name}`,
        setCode: null,
        setSize: null,
        manufacturer,
        cardNumber: card.number ?? null,
        language: 'English',
      })),
    );
  },
);

export const JSON_FORMATS: CatalogFormat[] = [
  POKEMON_SETS_FORMAT,
  POKEMON_CARDS_FORMAT,
  SCRYFALL_FORMAT,
  MTGJSON_FORMAT,
  YGOPRODECK_FORMAT,
  LORCAST_FORMAT,
  CARDLISTS_FORMAT,
];
