import {z} from 'zod';
import {idSchema, timestampSchema} from '../common';

export const cardSideSchema = z.enum(['front', 'back']);
export type CardSide = z.infer<typeof cardSideSchema>;

export const scoreSchema = z.number().min(1).max(10).multipleOf(0.5);

const fractionSchema = z.number().min(0).max(1);

/** A rectangle in fractions of the width and height of a side's report image. */
export const boundingBoxSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

/** A corner's name as seen from the front. */
export const cornerNameSchema = z.enum([
  'cornerTL',
  'cornerTR',
  'cornerBL',
  'cornerBR',
]);
export type CornerName = z.infer<typeof cornerNameSchema>;
export const CORNER_NAMES = cornerNameSchema.options;

export const defectSchema = z.object({
  side: cardSideSchema,
  kind: z.enum([
    'corner_rounding',
    'corner_whitening',
    'edge_whitening',
    'edge_chipping',
    'dent',
    'crease',
    'scratch',
    'stain',
  ]),
  severity: z.enum(['minor', 'moderate', 'severe']),
  boundingBox: boundingBoxSchema,
  /** The corner whose score a corner defect lowers. */
  corner: cornerNameSchema.optional(),
});
export type Defect = z.infer<typeof defectSchema>;

/** The four lines of one centering axis, in ascending order, as fractions of the report image. */
export const axisLinesSchema = z.object({
  outerStart: fractionSchema,
  innerStart: fractionSchema,
  innerEnd: fractionSchema,
  outerEnd: fractionSchema,
});
export type AxisLines = z.infer<typeof axisLinesSchema>;

/** An axis with no border or frame to measure is null. */
export const centeringLinesSchema = z.object({
  leftRight: axisLinesSchema.nullable(),
  topBottom: axisLinesSchema.nullable(),
});
export type CenteringLines = z.infer<typeof centeringLinesSchema>;

function areLinesOrdered(lines: AxisLines | null): boolean {
  return (
    lines === null ||
    (lines.outerStart <= lines.innerStart &&
      lines.innerStart < lines.innerEnd &&
      lines.innerEnd <= lines.outerEnd)
  );
}

const adjustedLinesSchema = centeringLinesSchema.refine(
  lines => Object.values(lines).every(areLinesOrdered),
  'The frame lines must lie between the edges of the card.',
);

/** The centering lines of both sides as the owner placed them. */
export const centeringAdjustmentSchema = z.object({
  front: adjustedLinesSchema,
  back: adjustedLinesSchema,
});
export type CenteringAdjustment = z.infer<typeof centeringAdjustmentSchema>;

/** Geometry of one side's report image: the upright, rectified card with a margin around it. */
export const sideGeometrySchema = z.object({
  imageWidthPixels: z.int().positive(),
  imageHeightPixels: z.int().positive(),
  cardBounds: boundingBoxSchema,
  /** The image's corners, clockwise from its top left. */
  cornerNames: z.array(cornerNameSchema).length(4),
  centeringLines: centeringLinesSchema,
});
export type SideGeometry = z.infer<typeof sideGeometrySchema>;

const percentageSchema = z.number().min(0).max(100).nullable();

/** The left or top border's unrounded share of its axis. */
export const centeringPercentagesSchema = z.object({
  frontLeft: percentageSchema,
  frontTop: percentageSchema,
  backLeft: percentageSchema,
  backTop: percentageSchema,
});
export type CenteringPercentages = z.infer<typeof centeringPercentagesSchema>;

export const gradeRangeSchema = z
  .object({minGrade: scoreSchema, maxGrade: scoreSchema})
  .refine(
    range => range.minGrade <= range.maxGrade,
    'minGrade must not exceed maxGrade',
  );
export type GradeRange = z.infer<typeof gradeRangeSchema>;

/** Corners are named as seen from the front, and each score covers both sides. */
export const wearScoresSchema = z.object({
  cornerTL: scoreSchema,
  cornerTR: scoreSchema,
  cornerBL: scoreSchema,
  cornerBR: scoreSchema,
  edges: scoreSchema,
  surface: scoreSchema,
});
export type WearScores = z.infer<typeof wearScoresSchema>;

/** What the analyzer measures for a full grade. */
export const gradeMeasurementsSchema = z.object({
  ...wearScoresSchema.shape,
  centeringPercentages: centeringPercentagesSchema,
  defects: z.array(defectSchema),
  /** The likely range on PSA's scale from wear alone; an owner's centering adjustment starts from it. */
  wearGradeRange: gradeRangeSchema,
  /** `wearGradeRange` limited by PSA's front and back centering tolerances. */
  psaGradeRange: gradeRangeSchema,
  explanation: z.string().min(1),
  geometry: z.object({
    front: sideGeometrySchema,
    back: sideGeometrySchema.nullable(),
  }),
  modelVersion: z.string().min(1),
});
export type GradeMeasurements = z.infer<typeof gradeMeasurementsSchema>;

const ratioSchema = z.string().nullable();

/** The report fields that `summarizeGrade` derives from the measurements. */
export const gradeSummarySchema = z.object({
  overall: scoreSchema,
  centeringScore: scoreSchema.nullable(),
  centeringFrontLR: ratioSchema,
  centeringFrontTB: ratioSchema,
  centeringBackLR: ratioSchema,
  centeringBackTB: ratioSchema,
});
export type GradeSummary = z.infer<typeof gradeSummarySchema>;

export const gradeReportSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  createdAt: timestampSchema,
  ...gradeSummarySchema.shape,
  ...gradeMeasurementsSchema.shape,
  isOwnerAdjusted: z.boolean(),
  frontImageId: idSchema,
  backImageId: idSchema,
  /** Signed and short-lived; a client caches images by id. */
  frontImageUrl: z.string(),
  backImageUrl: z.string(),
});
export type GradeReport = z.infer<typeof gradeReportSchema>;
