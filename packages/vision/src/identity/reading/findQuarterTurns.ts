import type {CardSide} from '@mintgauge/core';
import type {QuarterTurns} from '../../geometry';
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
const FULL_PROBE_LENGTH_MM = 15;
// In legible characters. Upside-down text never reads this well, so no reversed reading is needed.
const CONCLUSIVE_LEAD = 6;
// People photograph cards upright, so turning one over takes clear evidence.
const MIN_LEAD = 3;

/** Returns by how many legible characters `boxes` read better in reverse than as detected. */
async function measureReverseLead(
  reader: SideReader,
  boxes: TextBox[],
): Promise<number> {
  // Names and credits stand near the edges, and a Japanese card has its only Latin text there.
  const rankBox = (box: TextBox): number =>
    Math.min(box.length, FULL_PROBE_LENGTH_MM) +
    Math.abs(
      isVerticalBox(box)
        ? box.centerX - reader.outline.widthMm / 2
        : box.centerY - reader.outline.heightMm / 2,
    ) /
      2;
  const probes = [...boxes]
    .sort((first, second) => rankBox(second) - rankBox(first))
    .slice(0, MAX_PROBE_COUNT);
  let lead = 0;
  for (const probe of probes.map(box =>
    truncateTextBox(box, PROBE_ELONGATION),
  )) {
    lead -= measureLegibility(await reader.probeBox(probe));
    if (lead > -CONCLUSIVE_LEAD) {
      lead += measureLegibility(await reader.probeBox(reverseTextBox(probe)));
    }
    if (Math.abs(lead) >= CONCLUSIVE_LEAD) {
      break;
    }
  }
  return lead;
}

async function estimateDirection(
  reader: SideReader,
  boxes: TextBox[],
  side: CardSide,
): Promise<{quarterTurns: QuarterTurns; isLegible: boolean}> {
  const lines = boxes.filter(
    box => box.length >= MIN_LINE_ELONGATION * box.thickness,
  );
  const verticalExcessMm = lines.reduce(
    (sum, box) => sum + (isVerticalBox(box) ? box.length : -box.length),
    0,
  );
  const isPortrait = reader.outline.heightMm > reader.outline.widthMm;
  const isSideways =
    verticalExcessMm > (isPortrait ? SIDEWAYS_MARGIN_MM[side] : 0);
  const reverseLead = await measureReverseLead(
    reader,
    lines.filter(box => isVerticalBox(box) === isSideways),
  );
  // Vertical boxes are detected as reading downwards.
  const [forwardTurns, reverseTurns]: QuarterTurns[] = isSideways
    ? [3, 1]
    : [0, 2];
  return {
    quarterTurns: reverseLead > 0 ? reverseTurns : forwardTurns,
    isLegible: Math.abs(reverseLead) >= MIN_LEAD,
  };
}

/** Returns the rotation that makes most of a side's text read from left to right, or 0 when none of it is legible. */
export async function findQuarterTurns(
  reader: SideReader,
  side: CardSide,
): Promise<QuarterTurns> {
  for (const scale of ['coarse', 'fine'] as const) {
    const {quarterTurns, isLegible} = await estimateDirection(
      reader,
      await reader.detectCardBoxes(scale),
      side,
    );
    if (isLegible) {
      return quarterTurns;
    }
  }
  return 0;
}
