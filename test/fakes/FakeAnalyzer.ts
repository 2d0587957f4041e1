import type {
  AnalyzerReply,
  AnalyzerRequest,
  CardAnalyzer,
} from '../../server/src/analyzer/CardAnalyzer';
import {
  buildIdentification,
  buildMeasurements,
  createJpeg,
  SIDE_GEOMETRY,
} from '../support/factories';

type SuccessReply = Extract<AnalyzerReply, {status: 'ok'}>;
/** A reply, an error to throw, or a function from the default reply to any value, malformed ones included. */
type AnalyzerOutcome =
  AnalyzerReply | Error | ((defaultReply: SuccessReply) => unknown);

async function buildSuccessReply(
  request: AnalyzerRequest,
): Promise<SuccessReply> {
  const size = {
    width: SIDE_GEOMETRY.imageWidthPixels,
    height: SIDE_GEOMETRY.imageHeightPixels,
  };
  return {
    status: 'ok',
    cardConfidence: 0.99,
    identification: buildIdentification(),
    measurements: request.kind === 'grade' ? buildMeasurements() : null,
    images: {
      front: await createJpeg(size),
      back:
        request.back && (await createJpeg({...size, background: '#a5483a'})),
      thumbnail: await createJpeg(),
    },
  };
}

export class FakeAnalyzer implements CardAnalyzer {
  requests: AnalyzerRequest[] = [];
  private outcomes: AnalyzerOutcome[] = [];

  /** Sets the outcomes of the next calls. Later calls return the factories' card. */
  enqueueOutcomes(...outcomes: AnalyzerOutcome[]): void {
    this.outcomes.push(...outcomes);
  }

  resetState(): void {
    this.requests = [];
    this.outcomes = [];
  }

  async analyzeCard(request: AnalyzerRequest): Promise<AnalyzerReply> {
    this.requests.push(request);
    const outcome = this.outcomes.shift();
    if (outcome instanceof Error) {
      throw outcome;
    }
    if (typeof outcome === 'function') {
      return outcome(await buildSuccessReply(request)) as AnalyzerReply;
    }
    return outcome ?? buildSuccessReply(request);
  }

  async waitUntilReady(): Promise<void> {}

  async close(): Promise<void> {}
}
