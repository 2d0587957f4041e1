import type {CornerName, Defect} from './report.schema';

export const DEFECT_KIND_LABELS: Record<Defect['kind'], string> = {
  corner_rounding: 'Corner rounding',
  corner_whitening: 'Corner whitening',
  edge_whitening: 'Edge whitening',
  edge_chipping: 'Edge chipping',
  dent: 'Dent',
  crease: 'Crease',
  scratch: 'Scratch',
  stain: 'Stain',
};

export const DEFECT_SEVERITY_LABELS: Record<Defect['severity'], string> = {
  minor: 'Light',
  moderate: 'Moderate',
  severe: 'Heavy',
};

export const CORNER_LABELS: Record<CornerName, string> = {
  cornerTL: 'Top left',
  cornerTR: 'Top right',
  cornerBL: 'Bottom left',
  cornerBR: 'Bottom right',
};

export type WearAspect = 'corners' | 'edges' | 'surface';

/** The sub-score that each kind of defect lowers. */
export const DEFECT_KIND_ASPECTS: Record<Defect['kind'], WearAspect> = {
  corner_rounding: 'corners',
  corner_whitening: 'corners',
  edge_whitening: 'edges',
  edge_chipping: 'edges',
  dent: 'edges',
  crease: 'surface',
  scratch: 'surface',
  stain: 'surface',
};
