import {
  type AnalysisKind,
  gradeMeasurementsSchema,
  identificationSchema,
  imageRejectionSchema,
  noCardSchema,
} from '@mintgauge/core';
import {z} from 'zod';

export interface AnalyzerRequest {
  kind: AnalysisKind;
  /** Encoded photo files. */
  front: Uint8Array;
  back: Uint8Array | null;
}

const jpegSchema = z.custom<Uint8Array>(value => value instanceof Uint8Array);

/** A reply that does not match this schema is malformed. */
export const analyzerReplySchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ok'),
    /** Confidence that the photo shows a trading card. */
    cardConfidence: z.number().min(0).max(1),
    identification: identificationSchema,
    /** Null for kind "identify". */
    measurements: gradeMeasurementsSchema.nullable(),
    /** The upright, rectified sides that the measurements refer to, and a small front without margin. */
    images: z.object({
      front: jpegSchema,
      back: jpegSchema.nullable(),
      thumbnail: jpegSchema,
    }),
  }),
  noCardSchema,
  imageRejectionSchema,
]);
export type AnalyzerReply = z.infer<typeof analyzerReplySchema>;

export interface CardAnalyzer {
  analyzeCard(request: AnalyzerRequest): Promise<AnalyzerReply>;
  /** Resolves once the models are loaded. */
  waitUntilReady(): Promise<void>;
  close(): Promise<void>;
}

/** Thrown by `analyzeCard` when the bounded queue is full; the route answers 503 with Retry-After. */
export class AnalyzerBusyError extends Error {
  constructor(readonly retryAfterSeconds: number) {
    super(`Analysis queue is full; retryAfterSeconds=${retryAfterSeconds}`);
  }
}
