import {z} from 'zod';
import {entitlementSchema} from '../accounts';
import {cardSchema} from '../cards';
import {idSchema} from '../common';
import {cardSideSchema, gradeReportSchema} from '../grading';

/** Below this confidence that a photo shows a trading card, the result is `no_card`. */
export const MIN_CARD_CONFIDENCE = 0.5;

/** From this confidence, the identification benchmark counts a wrong name as an error. Below it, the user should check. */
export const MIN_TRUSTED_NAME_CONFIDENCE = 0.8;

export const analysisKindSchema = z.enum(['identify', 'grade']);
export type AnalysisKind = z.infer<typeof analysisKindSchema>;

export const analyzeRequestSchema = z
  .object({
    kind: analysisKindSchema,
    /** The front, then the back. */
    imageIds: z.array(idSchema).min(1).max(2),
    /** An existing card to regrade. */
    cardId: idSchema.optional(),
  })
  .refine(
    request => request.kind !== 'grade' || request.imageIds.length === 2,
    {
      path: ['imageIds'],
      message: 'A full grade needs photos of the front and the back.',
    },
  );
export type AnalyzeRequest = z.infer<typeof analyzeRequestSchema>;

export const rejectionReasonSchema = z.enum([
  'blurred',
  'too_dark',
  'glare',
  'edge_cut_off',
  'duplicate_photo',
]);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export const noCardSchema = z.object({status: z.literal('no_card')});
export const imageRejectionSchema = z.object({
  status: z.literal('image_rejected'),
  side: cardSideSchema,
  reason: rejectionReasonSchema,
});
export type ImageRejection = z.infer<typeof imageRejectionSchema>;
export type AnalysisRefusal = z.infer<typeof noCardSchema> | ImageRejection;

export const analyzeResponseSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ok'),
    card: cardSchema,
    report: gradeReportSchema.nullable(),
    entitlement: entitlementSchema,
    /** On a regrade whose photos clearly show another card, that card's name; otherwise null. */
    mismatchedSubjectName: z.string().nullable(),
  }),
  noCardSchema,
  imageRejectionSchema,
]);
export type AnalyzeResponse = z.infer<typeof analyzeResponseSchema>;
