import {readFile} from 'node:fs/promises';
import {
  type AnalysisKind,
  type GradeMeasurements,
  type GradeSummary,
  type Identification,
  summarizeGrade,
} from '@mintgauge/core';
import type {AnalyzerReply, CardAnalyzer} from '../analyzer/CardAnalyzer';
import type {ManifestRow} from './readManifest';

export interface FileAnalysis {
  reply: AnalyzerReply;
  /** Null when the analyzer refused the photos. */
  identification: Identification | null;
  report: (GradeMeasurements & GradeSummary) | null;
  /** Wall time of the analysis, without reading the files. */
  durationMs: number;
}

/** Runs the analyzer on one card's photo files. */
export async function analyzeFiles(
  analyzer: CardAnalyzer,
  kind: AnalysisKind,
  {frontPath, backPath}: ManifestRow,
  readPhoto: (path: string) => Promise<Uint8Array> = readFile,
): Promise<FileAnalysis> {
  const front = await readPhoto(frontPath);
  const back = backPath === null ? null : await readPhoto(backPath);
  const startMs = performance.now();
  const reply = await analyzer.analyzeCard({kind, front, back});
  const durationMs = Math.round(performance.now() - startMs);
  if (reply.status !== 'ok') {
    return {reply, identification: null, report: null, durationMs};
  }
  const {identification, measurements} = reply;
  return {
    reply,
    identification,
    report: measurements && {...summarizeGrade(measurements), ...measurements},
    durationMs,
  };
}
