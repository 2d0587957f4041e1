import type {CardLine} from '../SideReading';
import {removeDuplicates} from '../text/printedFields';

/** Forms of a card number, with how strongly each suggests one. */
const NUMBER_PATTERNS: [RegExp, number][] = [
  [/^(?:CARD ?)?(?:N[Oo0]\.? ?(?=\d)|N[Oo0][. ] ?|# ?)([A-Z0-9-]{1,10})$/, 4],
  [/^(\d{1,3}) ?of ?\d{1,3}$/i, 2],
  [/^((?=.*[A-Z])(?!\d+-\d)[A-Z0-9]{1,6}-[A-Z0-9]{1,4})$/, 1.5],
  [/^(?:\. |[^\w.])?([1-9]\d{0,2})\W?$/, 1],
  [/^([A-Z]{1,4}\d{1,3}|\d{1,3}[TU])$/, 0.3],
  [
    /^([1-9]\d{0,2}) \p{Lu}\p{L}+ \p{Lu}\p{L}+$|^\p{Lu}\p{L}+ \p{Lu}\p{L}+ ([1-9]\d{0,2})$/u,
    0,
  ],
];
const NON_NUMBER_PATTERN =
  /^(?:ALL-|CO-|RD\d|HT|WT|W-L|[123]B-|OF-|SS-|[CGF]-[CGF]$|F[GT]M?-)/;
const MIN_NUMBER_SCORE = 1.5;

/** The number stands alone near an edge of the back, usually in a top corner. */
function scoreEdgeProximity({centerX, centerY}: CardLine): number {
  const sideScore = Math.abs(centerX - 0.5) > 0.3 ? 0.4 : 0;
  if (centerY < 0.24) {
    return 1.5 - 2 * centerY + sideScore;
  }
  if (centerY < 0.5) {
    return 3 * sideScore - 0.4;
  }
  return sideScore - (centerY > 0.85 ? 0 : 0.5);
}

/** It is also larger than the statistics. */
function scoreNumberPosition(line: CardLine): number {
  return (
    scoreEdgeProximity(line) +
    0.4 * (Math.min(line.heightMm, 5.5) - 2.3) +
    4 * (line.confidence - 0.95)
  );
}

/** Returns the readings of a sports card's number, best first. */
export function findCardNumbers(backLines: CardLine[]): string[] {
  const scoredNumbers = backLines.flatMap(line => {
    const entry = NUMBER_PATTERNS.find(([pattern]) => pattern.test(line.text));
    const cardNumber = entry?.[0].exec(line.text)?.slice(1).find(Boolean);
    return entry && cardNumber && !NON_NUMBER_PATTERN.test(cardNumber)
      ? [{cardNumber, score: entry[1] + scoreNumberPosition(line)}]
      : [];
  });
  return removeDuplicates(
    scoredNumbers
      .filter(({score}) => score >= MIN_NUMBER_SCORE)
      .sort((first, second) => second.score - first.score)
      .map(({cardNumber}) => cardNumber),
  );
}
