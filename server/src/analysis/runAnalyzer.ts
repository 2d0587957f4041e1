import {MIN_CARD_CONFIDENCE} from '@mintgauge/core';
import {PhotoDecodeError} from '@mintgauge/vision';
import {
  AnalyzerBusyError,
  type AnalyzerReply,
  analyzerReplySchema,
  type AnalyzerRequest,
} from '../analyzer/CardAnalyzer';
import {ApiError} from '../http/ApiError';
import {createDamagedImageError} from '../images/sanitize/sanitizePhoto';
import type {Dependencies} from '../ServerDependencies';

const MAX_ATTEMPT_COUNT = 2;

export type AnalyzerSuccess = Extract<AnalyzerReply, {status: 'ok'}>;

function validateReply(
  request: AnalyzerRequest,
  value: unknown,
): AnalyzerReply {
  const reply = analyzerReplySchema.parse(value);
  if (reply.status !== 'ok') {
    return reply;
  }
  if (reply.cardConfidence < MIN_CARD_CONFIDENCE) {
    return {status: 'no_card'};
  }
  if (request.kind === 'identify') {
    return {...reply, measurements: null};
  }
  if (reply.measurements === null || reply.images.back === null) {
    throw new TypeError(
      'Analyzer reply for kind "grade" lacks measurements or images.back',
    );
  }
  return reply;
}

/** Returns the analyzer's validated reply, after one retry of an error or a malformed reply. */
export async function runAnalyzer(
  {analyzer, logger}: Dependencies<'analyzer' | 'logger'>,
  request: AnalyzerRequest,
): Promise<AnalyzerReply> {
  for (
    let attemptNumber = 1;
    attemptNumber <= MAX_ATTEMPT_COUNT;
    attemptNumber++
  ) {
    try {
      return validateReply(request, await analyzer.analyzeCard(request));
    } catch (error) {
      if (error instanceof AnalyzerBusyError) {
        throw new ApiError(
          503,
          'server_busy',
          "We're busy right now. Try again in a moment.",
          {retryAfterSeconds: error.retryAfterSeconds},
        );
      }
      if (error instanceof PhotoDecodeError) {
        throw createDamagedImageError(error);
      }
      logger.warn({err: error, attemptNumber}, 'Analysis attempt failed');
    }
  }
  throw new ApiError(
    502,
    'analysis_failed',
    "We couldn't analyze these photos. No credit was used.",
  );
}
