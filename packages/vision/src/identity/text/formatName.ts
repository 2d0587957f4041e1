const TITLE_PARTICLES = new Set(
  'a an and at by for from in of on or the to with à au aux de des du la le les der die das von del di el'.split(
    ' ',
  ),
);
const PERSON_PARTICLES = new Set([
  'da',
  'del',
  'der',
  'di',
  'dos',
  'van',
  'von',
]);
const ROMAN_NUMERAL_PATTERN = /^(ii|iii|iv|vi|vii|viii|ix|xi)$/;
const ACRONYM_PATTERN =
  /^([^aeiouyà-ü]{2,4}|[aeo]j|uefa|fifa|nba|wnba|wwe|ufc|aew|usa|ucl|epl)$/;
const ABBREVIATION_PATTERN = /^(jr|sr|mr|dr|st)\.?$/;

function capitalizeWord(word: string): string {
  if (ABBREVIATION_PATTERN.test(word)) {
    return `${word[0].toUpperCase()}${word[1]}.`;
  }
  if (
    ROMAN_NUMERAL_PATTERN.test(word) ||
    (ACRONYM_PATTERN.test(word) && !/^\d+(st|nd|rd|th)$/.test(word))
  ) {
    return word.toUpperCase();
  }
  return word.replace(/(?<=^|[-./("]|^mc|^[odl]')\p{L}/gu, letter =>
    letter.toUpperCase(),
  );
}

function capitalizeWords(text: string, particles: Set<string>): string {
  return text
    .toLowerCase()
    .split(/\s+/)
    .map((word, index) =>
      index > 0 && particles.has(word) ? word : capitalizeWord(word),
    )
    .join(' ');
}

function isMostlyUpperCase(text: string): boolean {
  return (
    text.replace(/\P{Lu}/gu, '').length > text.replace(/\P{Ll}/gu, '').length
  );
}

/** Converts a title printed in capitals to title case. Mixed-case text only regains the spaces that OCR dropped. */
export function formatTitle(text: string): string {
  const spacedText = text.replace(/,(?=\p{L})/gu, ', ');
  return isMostlyUpperCase(text)
    ? capitalizeWords(spacedText, TITLE_PARTICLES)
    : spacedText.replace(/(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll})/gu, ' ');
}

export function formatPersonName(text: string): string {
  const isWellCased = text
    .split(' ')
    .every(word => /^(\p{Lu}[\p{Ll}'.-]+)+$/u.test(word));
  return isWellCased ? text : capitalizeWords(text, PERSON_PARTICLES);
}
