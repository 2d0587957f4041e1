import type {CardSide} from '@mintgauge/core';
import {
  isVerticalBox,
  reverseTextBox,
  type TextBox,
  truncateTextBox,
} from '../../ocr';
import {
  measureLegibility,
  PROBE_ELONGATION,
  type SideReader,
} from './SideReader';

// Most fronts are portrait even when the name runs along an edge; landscape backs are common.
const SIDEWAYS_MARGIN_MM: Record<CardSide, number> = {front: 55, back: 25};
const MIN_LINE_ELONGATION = 2;
const MAX_PROBE_COUNT = 5;
const FULL_PROBE_LENGTH_MM = 20;
// In legible characters. Upside-down text never reads this well, so no reversed reading is needed.
const CONCLUSIVE_LEGIBILITY_MARGIN = 6;
// People photograph cards upright, so turning one over takes clear evidence.
const MIN_LEGIBILITY_MARGIN = 3;

/** Returns by how many legible characters `boxes` read better in reverse than as detected. */
async function measureReverseMargin(
  reader: SideReader,
  boxes: TextBox[],
): Promise<number> {
  // Names and credits stand near the edges, and a Japanese card has its only Latin text there.
  const rankBox = (box: TextBox): number =>
    Math.min(box.length, FULL_PROBE_LENGTH_MM) +
    Math.min(PROBE_ELONGATION * box.thickness, FULL_PROBE_LENGTH_MM) +
    Math.abs(box.centerY - reader.outline.heightMm / 2) / 2;
  const probes = [...boxes]
    .sort((first, second) => rankBox(second) - rankBox(first))
    .slice(0, MAX_PROBE_COUNT);
  let margin = 0;
  for (const probe of probes.map(box =>
    truncateTextBox(box, PROBE_ELONGATION),
  )) {
    margin -= measureLegibility(await reader.probeBox(probe));
    if (margin > -CONCLUSIVE_LEGIBILITY_MARGIN) {
      margin += measureLegibility(await reader.probeBox(reverseTextBox(probe)));
    }
    if (
      margin <= -MIN_LEGIBILITY_MARGIN ||
      margin >= CONCLUSIVE_LEGIBILITY_MARGIN
    ) {
      break;
    }
  }
  return margin;
}

function selectLines(boxes: TextBox[]): TextBox[] {
  return boxes.filter(box => box.length >= MIN_LINE_ELONGATION * box.thickness);
}

function isSideways(
  {outline}: SideReader,
  boxes: TextBox[],
  side: CardSide,
): boolean {
  const verticalExcessMm = selectLines(boxes).reduce(
    (sum, box) => sum + (isVerticalBox(box) ? box.length : -box.length),
    0,
  );
  return (
    verticalExcessMm >
    (outline.heightMm > outline.widthMm ? SIDEWAYS_MARGIN_MM[side] : 0)
  );
}

/** Returns a reader in which most of the side's text runs from left to right, or `reader` itself when none is legible. */
export async function findUprightReader(
  reader: SideReader,
  side: CardSide,
): Promise<SideReader> {
  // A landscape back turned over like a page has its top on the right.
  const sidewaysReader = reader.createRotatedReader(3);
  for (const scale of ['coarse', 'fine'] as const) {
    const candidate = isSideways(
      reader,
      await reader.detectCardBoxes(scale),
      side,
    )
      ? sidewaysReader
      : reader;
    const lines = selectLines(await candidate.detectCardBoxes(scale)).filter(
      box => !isVerticalBox(box),
    );
    const reverseMargin = await measureReverseMargin(candidate, lines);
    if (Math.abs(reverseMargin) >= MIN_LEGIBILITY_MARGIN) {
      return reverseMargin > 0 ? candidate.createRotatedReader(2) : candidate;
    }
  }
  return reader;
}
