import {computeLuma} from '../image';
import {computeQuantile} from '../math';
import type {TextBox} from './TextBox';
import {sampleTextBox, type TextPlane} from './TextPlane';

// A row of text has several times the edge energy of the rows between lines.
const MIN_ENERGY_RATIO = 1.5;
const MIN_BAND_PIXELS = 4;
const MAX_BAND_PIXELS = 55;
const THICKNESS_PER_BAND = 1.5;
const THICKNESS_MARGIN_PIXELS = 7;
// The share of a band's energy that may lie beyond each end of its text.
const TAIL_ENERGY_SHARE = 0.01;

/** Returns the range that holds all but the tails of the energy above the noise floor. */
function findExtent(energies: Float32Array): [number, number] {
  const noiseFloor = 0.3 * computeQuantile(energies, 0.9);
  let total = 0;
  const cumulative = energies.map(
    energy => (total += Math.max(0, energy - noiseFloor)),
  );
  return [
    cumulative.findIndex(sum => sum >= TAIL_ENERGY_SHARE * total),
    cumulative.findIndex(sum => sum >= (1 - TAIL_ENERGY_SHARE) * total),
  ];
}

/** Returns the runs of rows around peaks of `energies`, each cut at the point halfway to its surroundings, strongest first. */
function findBands(energies: Float32Array): [number, number][] {
  const floor = computeQuantile(energies, 0.2);
  const bands: [number, number][] = [];
  for (const peakRow of [...energies.keys()].sort(
    (first, second) => energies[second] - energies[first],
  )) {
    const threshold = 0.4 * floor + 0.6 * energies[peakRow];
    let [top, bottom] = [peakRow, peakRow + 1];
    while (energies[top - 1] > threshold) {
      top--;
    }
    while (energies[bottom] > threshold) {
      bottom++;
    }
    if (
      energies[peakRow] > MIN_ENERGY_RATIO * floor &&
      bands.every(band => band[1] <= top || band[0] >= bottom)
    ) {
      bands.push([top, bottom]);
    }
  }
  return bands.filter(
    ([top, bottom]) =>
      bottom - top >= MIN_BAND_PIXELS && bottom - top <= MAX_BAND_PIXELS,
  );
}

/**
 * Finds horizontal lines in an unrotated `region` by the density of vertical strokes in each pixel row, strongest first.
 * It finds the faint, tiny and widely spaced print that the neural detector misses, but also some artwork.
 */
export function findTextRows(
  plane: TextPlane,
  region: TextBox,
  pixelsPerUnit: number,
): TextBox[] {
  const width = Math.round(region.length * pixelsPerUnit);
  const height = Math.round(region.thickness * pixelsPerUnit);
  const luma = computeLuma(sampleTextBox(plane, region, {width, height}));
  const gradients = luma.map((value, index) =>
    index % width < 2 ? 0 : Math.abs(value - luma[index - 2]),
  );
  const rowEnergies = new Float32Array(height);
  for (let index = 0; index < gradients.length; index++) {
    rowEnergies[Math.floor(index / width)] += gradients[index];
  }
  return findBands(rowEnergies).map(([top, bottom]) => {
    const columnEnergies = new Float32Array(width);
    for (let index = top * width; index < bottom * width; index++) {
      columnEnergies[index % width] += gradients[index];
    }
    const [left, right] = findExtent(columnEnergies);
    const thickness =
      THICKNESS_PER_BAND * (bottom - top) + THICKNESS_MARGIN_PIXELS;
    return {
      centerX: region.centerX + (left + right - width) / 2 / pixelsPerUnit,
      centerY: region.centerY + (top + bottom - height) / 2 / pixelsPerUnit,
      length: (right - left + 1.5 * thickness) / pixelsPerUnit,
      thickness: thickness / pixelsPerUnit,
      angleRadians: 0,
    };
  });
}
