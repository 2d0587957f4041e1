import type {CardLine, SideReading} from '../SideReading';

const MAX_PART_WORD_COUNT = 2;
const MAX_HEIGHT_RATIO = 2.6;

/** Tests whether `second` continues `first`, either to its right or directly under it. */
function isContinuation(
  first: CardLine,
  second: CardLine,
  side: SideReading,
): boolean {
  const deltaXMm = (second.centerX - first.centerX) * side.widthMm;
  const deltaYMm = (second.centerY - first.centerY) * side.heightMm;
  // Vertical lines run either way, so both orders count.
  const [alongMm, acrossMm] = first.isVertical
    ? [Math.abs(deltaYMm), Math.abs(deltaXMm)]
    : [deltaXMm, deltaYMm];
  const meanHeightMm = (first.heightMm + second.heightMm) / 2;
  const meanLengthMm = (first.lengthMm + second.lengthMm) / 2;
  const isBeside =
    Math.abs(acrossMm) < 0.4 * meanHeightMm &&
    Math.abs(alongMm - meanLengthMm - 0.5 * meanHeightMm) < 1.3 * meanHeightMm;
  const isUnder =
    acrossMm > 0.45 * meanHeightMm &&
    acrossMm < 1.5 * meanHeightMm &&
    Math.abs(alongMm) < 0.8 * meanLengthMm;
  return (
    first.isVertical === second.isVertical &&
    Math.max(
      first.heightMm / second.heightMm,
      second.heightMm / first.heightMm,
    ) < MAX_HEIGHT_RATIO &&
    (isBeside || isUnder)
  );
}

/** Returns a joined line for each pair of short neighbours, since names and logos often span two lines. */
export function pairAdjacentLines(side: SideReading): CardLine[] {
  const parts = side.lines.filter(
    line =>
      /^\D*\p{L}{2}\D*$/u.test(line.text) &&
      line.text.split(' ').length <= MAX_PART_WORD_COUNT,
  );
  return parts.flatMap(first =>
    parts
      .filter(second => isContinuation(first, second, side))
      .map(second => ({
        ...second,
        text: `${first.text} ${second.text}`,
        confidence: Math.min(first.confidence, second.confidence),
        heightMm: Math.max(first.heightMm, second.heightMm),
      })),
  );
}
