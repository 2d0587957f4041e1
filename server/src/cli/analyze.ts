import {availableParallelism} from 'node:os';
import {parse} from 'node:path';
import {parseArgs} from 'node:util';
import {type AnalysisKind, analysisKindSchema} from '@mintgauge/core';
import pLimit from 'p-limit';
import type {CardAnalyzer} from '../analyzer/CardAnalyzer';
import {createWorkerPoolAnalyzer} from '../analyzer/createWorkerPoolAnalyzer';
import {analyzeFiles} from './analyzeFiles';
import {openCatalogPool} from './openCatalogPool';
import {type ManifestRow, readManifest} from './readManifest';
import {resolveArgumentPath} from './resolveArgumentPath';

const USAGE =
  'Usage: npm run analyze -- --kind grade|identify (FRONT [BACK] | --manifest FILE)';

async function parseCommandLine(): Promise<{
  kind: AnalysisKind;
  cards: ManifestRow[];
}> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      kind: {type: 'string', default: 'grade'},
      manifest: {type: 'string'},
    },
  });
  const {data: kind} = analysisKindSchema.safeParse(values.kind);
  const [frontPath, backPath = null] = positionals.map(resolveArgumentPath);
  if (kind && values.manifest && !frontPath) {
    return {
      kind,
      cards: await readManifest(resolveArgumentPath(values.manifest)),
    };
  }
  if (kind && !values.manifest && frontPath && positionals.length <= 2) {
    return {kind, cards: [{id: parse(frontPath).name, frontPath, backPath}]};
  }
  throw new Error(USAGE);
}

/** An unreadable photo gives that card the status "error", so that the rest of a manifest still runs. */
async function createOutputRecord(
  analyzer: CardAnalyzer,
  kind: AnalysisKind,
  card: ManifestRow,
): Promise<{status: string} & Record<string, unknown>> {
  try {
    const {reply, ...analysis} = await analyzeFiles(analyzer, kind, card);
    return {
      id: card.id,
      ...(reply.status === 'ok' ? {status: 'ok'} : reply),
      ...analysis,
    };
  } catch (error) {
    process.exitCode = 1;
    const [message] = (error as Error).message.split('\n');
    return {
      id: card.id,
      status: 'error',
      error: message,
      identification: null,
      report: null,
      durationMs: 0,
    };
  }
}

async function runCommand(): Promise<void> {
  const {kind, cards} = await parseCommandLine();
  const sideCount =
    cards.length + cards.filter(card => card.backPath !== null).length;
  const workerCount = Math.max(1, Math.min(availableParallelism(), sideCount));
  const pool = await openCatalogPool(process.env.DATABASE_URL);
  const analyzer = createWorkerPoolAnalyzer({workerCount, pool});
  const limitConcurrency = pLimit(workerCount);
  let completedCount = 0;

  async function printCard(card: ManifestRow): Promise<void> {
    const record = await createOutputRecord(analyzer, kind, card);
    completedCount += 1;
    console.log(JSON.stringify(record));
    console.error(
      `${completedCount}/${cards.length} ${card.id}: ${record.error ?? record.status}`,
    );
  }

  try {
    await analyzer.waitUntilReady();
    await Promise.all(cards.map(card => limitConcurrency(printCard, card)));
  } finally {
    await analyzer.close();
    await pool?.end();
  }
}

await runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
