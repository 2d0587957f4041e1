import {parseList} from '../facts/parseFacts';
import {
  type Brand,
  BRANDS,
  GENERIC_PRODUCT_WORDS,
  PRODUCT_LINES,
  type ProductLine,
  RELEASE_QUALIFIERS,
} from '../facts/products';
import {type CardLine, joinLines, type SideReading} from '../SideReading';
import {formatTitle} from '../text/formatName';
import {containsPhrase, createPhrase, type Phrase} from '../text/phrases';
import {findCopyrightOwner} from '../text/printedFields';
import {computeSimilarity} from '../text/textKeys';
import {pairAdjacentLines} from './pairAdjacentLines';

export interface Product {
  setName: string | null;
  manufacturer: string | null;
}

interface ProductText {
  /** Lines of a few words, which can be logos. */
  logos: Phrase[];
  /** Copyright, trademark and "from 2024 ..." lines. */
  legalText: Phrase;
  allText: Phrase;
}

// Before this year, names such as Select and Hoops belonged to other makers.
const FIRST_PANINI_AMERICA_YEAR = 2009;
const MAX_LOGO_WORD_COUNT = 3;
const MIN_LOGO_SIMILARITY = 0.75;
const MIN_FUZZY_LOGO_LENGTH = 5;
const LEGAL_PHRASES = parseList(`
  Trademark, Registered, Company, The Topps, The Topps Company, Topps Chewing Gum, Rights Reserved, Printed in, Properties
  Trading Cards, Upper Deck, Panini America, Donruss, Topps, Fleer, SkyBox, Prtd, Corp, Inc, LLC, Ltd, Copr
`).map(createPhrase);
const LEGAL_LINE_PATTERN =
  /^[^a-z]{0,5}[@&] ?(?:19|20)\d\d|^FROM 20|\bT[O0D][PR]PS|PAN[I1]?N|(?:19|20)\d\d ?(?:LEAF|FLEER|SCORE|PINNACLE|PACIFIC T|PLAYOFF\b|PRO ?SET|O-PEE)/i;
// Script logos and old abbreviations, as OCR reads them.
const LOGO_SPELLINGS: [RegExp, string][] = [
  [
    /^(?:[tl]?[oe0]?pp[s5]|t?opp$)\b|\bt[oe]pes\b|T\. ?C\. ?G\b|\bT\w{2}PS(?= ?CHEW| ?COMPANY)/i,
    'Topps',
  ],
  [/\bO\. ?P\. ?C\b/i, 'O-Pee-Chee'],
  [/^P?[AO]NINI?$/, 'Panini'],
  [/^O?WMAN$/, 'Bowman'],
  [/^PR[A-Z0-9]{1,2}M$/, 'Prizm'],
  [
    /CERTIFIED ?AUTO|TOPPS ?CERTIFIED|LIMITED ?EDITION|R[O0]{2}KIE ?STARS|PHOENIX ?(?:SUNS|COYOTES|CARDINALS|MERCURY)/i,
    '',
  ],
];
// Panini names the release on every back, as in "2021-22 PANINI - MOSAIC BASKETBALL".
const PANINI_RELEASE_PATTERN =
  /\d ?PANINI ?[-—] ?(.{3,40}?) ?(?:BASEBALL|BASKETBALL|FOOTBALL|HOCKEY|SOCCER|RACING|$)/im;
const EVIDENCE_SCORES = {legalText: 3, logo: 2, fuzzyLogo: 1, prose: 1};

export function isLegalLine(line: {text: string}): boolean {
  const text = createPhrase(line.text);
  return (
    LEGAL_LINE_PATTERN.test(line.text) ||
    LEGAL_PHRASES.some(phrase => containsPhrase(text, phrase))
  );
}

function prepareText(sides: SideReading[]): ProductText {
  const respellLine = (line: CardLine): CardLine => ({
    ...line,
    text: LOGO_SPELLINGS.reduce(
      (text, [pattern, name]) => text.replace(pattern, ` ${name} `),
      line.text,
    )
      .replace(/(?<=[A-Z]{4})(?=\d\d$)/, ' ')
      .trim(),
  });
  const lines = sides.flatMap(side => side.lines).map(respellLine);
  return {
    logos: [...lines, ...sides.flatMap(pairAdjacentLines).map(respellLine)]
      .filter(
        line =>
          line.text.split(/\s+/).length <= MAX_LOGO_WORD_COUNT &&
          !/\b[a-z]+ [a-z]+/.test(line.text),
      )
      .map(line => createPhrase(line.text)),
    legalText: createPhrase(joinLines(lines.filter(isLegalLine))),
    allText: createPhrase(joinLines(lines)),
  };
}

function scoreMention(
  name: string,
  {logos, legalText, allText}: ProductText,
): number {
  const phrase = createPhrase(name);
  // Fine print loses its spaces, as in "THETOPPSCOMPANY".
  if (
    containsPhrase(legalText, phrase) ||
    (!GENERIC_PRODUCT_WORDS.has(name) &&
      phrase.key.length >= MIN_FUZZY_LOGO_LENGTH &&
      legalText.key.includes(phrase.key))
  ) {
    return EVIDENCE_SCORES.legalText;
  }
  if (logos.some(logo => containsPhrase(logo, phrase))) {
    return EVIDENCE_SCORES.logo;
  }
  if (
    phrase.key.length >= MIN_FUZZY_LOGO_LENGTH &&
    logos.some(
      logo => computeSimilarity(logo.key, phrase.key) >= MIN_LOGO_SIMILARITY,
    )
  ) {
    return EVIDENCE_SCORES.fuzzyLogo;
  }
  return !GENERIC_PRODUCT_WORDS.has(name) && containsPhrase(allText, phrase)
    ? EVIDENCE_SCORES.prose
    : 0;
}

function findBrands(text: ProductText): Brand[] {
  const brands = BRANDS.map(brand => ({
    brand,
    score: scoreMention(brand.name, text),
  }))
    .filter(({score}) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({brand}) => brand);
  // A Bowman card also names Topps, and a Donruss card Panini or, in the 1980s, Leaf.
  const subsidiary = brands.find(
    brand =>
      brands.some(owner => owner.name === brand.laterOwner?.name) ||
      (brand.name === 'Donruss' && brands[0].name === 'Leaf'),
  );
  return subsidiary ? [subsidiary, ...brands] : brands;
}

function getBrandRank(product: ProductLine): number {
  return BRANDS.findIndex(brand => brand.name === product.brandName);
}

function findProductLine(
  text: ProductText,
  brands: Brand[],
  year: number | null,
): ProductLine | undefined {
  const brandNames = brands.flatMap(brand => [
    brand.name,
    ...BRANDS.filter(other => other.laterOwner?.name === brand.name).map(
      other => other.name,
    ),
  ]);
  return PRODUCT_LINES.filter(product =>
    brands.length === 0
      ? product.brandName !== 'Panini' ||
        (year ?? Infinity) >= FIRST_PANINI_AMERICA_YEAR
      : brandNames.includes(product.brandName),
  )
    .map(product => ({product, score: scoreMention(product.phrase, text)}))
    .filter(({score}) => score > 0)
    .sort(
      (first, second) =>
        second.score - first.score ||
        Number(second.product.brandName === brandNames[0]) -
          Number(first.product.brandName === brandNames[0]) ||
        (brands.length === 0
          ? getBrandRank(first.product) - getBrandRank(second.product)
          : 0) ||
        second.product.phrase.length - first.product.phrase.length,
    )
    .at(0)?.product;
}

/** Returns the company that made `brand` in `year`. */
function getBrandManufacturer(
  {name, laterOwner, isMostlyLater}: Brand,
  year: number | null,
): string {
  return laterOwner !== null &&
    (year === null ? isMostlyLater : year >= laterOwner.firstYear)
    ? laterOwner.name
    : name;
}

function describeProduct(
  text: ProductText,
  year: number | null,
): Product | null {
  const brands = findBrands(text);
  const productLine = findProductLine(text, brands, year);
  const brand =
    BRANDS.find(({name}) => name === productLine?.brandName) ?? brands.at(0);
  if (brand === undefined) {
    return null;
  }
  // Panini has no set that bears its name alone.
  const baseName =
    productLine?.setName ?? (brand.name === 'Panini' ? null : brand.name);
  const qualifier = RELEASE_QUALIFIERS.find(
    ({phrase}) => scoreMention(phrase, text) >= EVIDENCE_SCORES.logo,
  );
  const printedOwner = brands.find(({name}) => name === brand.laterOwner?.name);
  return {
    setName:
      baseName && qualifier ? `${baseName} ${qualifier.suffix}` : baseName,
    manufacturer: printedOwner?.name ?? getBrandManufacturer(brand, year),
  };
}

/** Finds the set and maker of a sports card from its logos and legal lines. */
export function findProduct(
  sides: SideReading[],
  year: number | null,
): Product {
  const lines = sides.flatMap(side => side.lines);
  const product = describeProduct(prepareText(sides), year);
  if (product === null) {
    const owner = findCopyrightOwner(
      lines.filter(line => !/PROPERTIES|PLAYERS/i.test(line.text)),
    );
    return {setName: owner, manufacturer: owner};
  }
  const releaseName = PANINI_RELEASE_PATTERN.exec(joinLines(lines))?.[1];
  return {
    ...product,
    setName: product.setName ?? (releaseName ? formatTitle(releaseName) : null),
  };
}

/** Returns the maker of a release with a name such as "Bowman Chrome" or "Select FIFA". */
export function findReleaseManufacturer(
  releaseName: string,
  year: number | null,
): string | null {
  const phrase = createPhrase(releaseName);
  return (
    describeProduct({logos: [], legalText: phrase, allText: phrase}, year)
      ?.manufacturer ?? null
  );
}
