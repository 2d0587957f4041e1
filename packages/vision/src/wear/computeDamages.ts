import {CORNER_NAMES, type WearScores} from '@mintgauge/core';
import {mapValues, sumBy} from 'es-toolkit';
import type {WearEvidence} from './collectEvidence';
import type {DefectKind, WearMark} from './SideWear';
import type {WearCalibration} from './WearCalibration';

const HEAVY_WEIGHT = 0.36;
/** Above 1, so that traces of damage, which are often misread light, cost little. */
const DAMAGE_EXPONENT = 1.25;

/** Damage is additive and unbounded; 0 is flawless. */
export type WearDamages = Record<keyof WearScores, number>;

export function convertDamageToScore(damage: number): number {
  return 1 + 9 * Math.exp(-(damage ** DAMAGE_EXPONENT));
}

export function roundScore(score: number): number {
  return Math.round(2 * score) / 2;
}

/** Returns the damage of the marks' total size, summed over their kinds. */
export function sumMarkDamage(
  marks: readonly WearMark[],
  {damageCurves}: WearCalibration,
): number {
  const sizesByKind = new Map<DefectKind, number>();
  for (const {kind, size} of marks) {
    sizesByKind.set(kind, (sizesByKind.get(kind) ?? 0) + size);
  }
  return sumBy([...sizesByKind], ([kind, size]) => {
    const {lightSize, lightWeight, heavySize} = damageCurves[kind];
    return (
      lightWeight * Math.log1p((size / lightSize) ** 2) +
      HEAVY_WEIGHT * Math.log1p((size / heavySize) ** 2)
    );
  });
}

/** Returns the damage that `damage` has in common with the others, which is 0 for an undamaged part. */
function sumSharedDamage(damage: number, otherDamages: number[]): number {
  return sumBy(otherDamages, otherDamage => Math.min(damage, otherDamage));
}

/** Returns each sub-score's damage. Graders judge a flaw more harshly on a card that is worn all over, but a part with no marks stays flawless. */
export function computeDamages(
  evidence: WearEvidence,
  calibration: WearCalibration,
): WearDamages {
  const {cornerCoupling, aspectCoupling} = calibration;
  const {edges, surface, ...isolatedCorners} = mapValues(evidence, marks =>
    sumMarkDamage(marks, calibration),
  );
  const corners = mapValues(isolatedCorners, (damage, name) => {
    const otherDamages = CORNER_NAMES.filter(
      otherName => otherName !== name,
    ).map(otherName => isolatedCorners[otherName]);
    return damage + cornerCoupling * sumSharedDamage(damage, otherDamages);
  });
  const worstCorner = Math.max(...Object.values(corners));
  const coupleAspect = (damage: number, otherDamages: number[]): number =>
    damage + aspectCoupling * sumSharedDamage(damage, otherDamages);
  return {
    ...mapValues(corners, damage => coupleAspect(damage, [edges, surface])),
    edges: coupleAspect(edges, [worstCorner, surface]),
    surface: coupleAspect(surface, [worstCorner, edges]),
  };
}
