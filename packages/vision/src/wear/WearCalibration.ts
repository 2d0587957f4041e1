import type {DefectKind} from './SideWear';

/** Damage is the sum of two terms. Each grows with the square of a kind's total size up to its own size, then with the logarithm. */
export interface DamageCurve {
  lightSize: number;
  lightWeight: number;
  /** The second term alone costs about 1.5 grades at this size, and about 6 at four times this size. */
  heavySize: number;
}

/** The fitted parameters in models/wear-calibration.json. All are positive, so more wear never raises a score. */
export interface WearCalibration {
  damageCurves: Record<DefectKind, DamageCurve>;
  /** How much a worn corner's damage grows when the other corners are worn too. */
  cornerCoupling: number;
  /** The same between the corners, the edges and the surface. */
  aspectCoupling: number;
  /** The ends of the PSA range when the lowest wear score is 1, 4, 7 and 10. */
  minGradeKnots: number[];
  maxGradeKnots: number[];
}
