import {readFile} from 'node:fs/promises';
import {afterAll, expect, onTestFinished, test, vi} from 'vitest';
import {getSamplePhotoPath} from '../../../dev/samples';
import {AnalyzerBusyError, analyzerReplySchema} from './CardAnalyzer';
import {createWorkerPoolAnalyzer} from './createWorkerPoolAnalyzer';

const [front, back, emptyTable] = await Promise.all(
  ['baseball-front', 'baseball-back', 'empty-table'].map(name =>
    readFile(getSamplePhotoPath(name)),
  ),
);
const analyzer = createWorkerPoolAnalyzer({
  workerCount: 2,
  pool: null,
  maxPendingCards: 1,
});
afterAll(() => analyzer.close());

test('grades and names a card from its photos', async () => {
  const reply = analyzerReplySchema.parse(
    await analyzer.analyzeCard({kind: 'grade', front, back}),
  );
  expect(reply.identification.subjectName).toBe('Mateo Calloway');
  expect(Object.values(reply.measurements.centeringPercentages)).not.toContain(
    null,
  );
  expect(reply.images.back).not.toBeNull();
});

test('returns no_card for a grade with an empty table on either side', async () => {
  expect(
    await analyzer.analyzeCard({kind: 'grade', front: emptyTable, back}),
  ).toEqual({status: 'no_card'});
  expect(
    await analyzer.analyzeCard({kind: 'grade', front, back: emptyTable}),
  ).toEqual({status: 'no_card'});
});

test('identifies from the front when the back shows no card', async () => {
  expect(
    await analyzer.analyzeCard({kind: 'identify', front, back: emptyTable}),
  ).toMatchObject({
    status: 'ok',
    identification: {subjectName: 'Mateo Calloway'},
    measurements: null,
    images: {back: null},
  });
});

test('rejects the same photo as front and back', async () => {
  expect(
    await analyzer.analyzeCard({kind: 'grade', front, back: front}),
  ).toEqual({
    status: 'image_rejected',
    side: 'back',
    reason: 'duplicate_photo',
  });
});

test('throws AnalyzerBusyError beyond maxPendingCards', async () => {
  const request = {kind: 'identify', front: emptyTable, back: null};
  const firstAnalysis = analyzer.analyzeCard(request);
  await expect(analyzer.analyzeCard(request)).rejects.toThrow(
    AnalyzerBusyError,
  );
  expect(await firstAnalysis).toEqual({status: 'no_card'});
});

test('replaces a worker that exceeds timeoutMs', async () => {
  const shortTimeoutAnalyzer = createWorkerPoolAnalyzer({
    workerCount: 1,
    pool: null,
    timeoutMs: 1,
  });
  onTestFinished(() => shortTimeoutAnalyzer.close());
  await expect(
    shortTimeoutAnalyzer.analyzeCard({kind: 'grade', front, back: null}),
  ).rejects.toThrow(/timed out/);
  expect(await shortTimeoutAnalyzer.getResourceUsage()).toHaveLength(1);
});

async function killWorkers(workers) {
  for (const {pid} of workers) {
    process.kill(pid, 'SIGKILL');
  }
  await vi.waitFor(
    () =>
      workers.forEach(({pid}) => expect(() => process.kill(pid, 0)).toThrow()),
    {timeout: 60_000},
  );
}

test('replaces workers that all died while idle, without failing a card', async () => {
  await killWorkers(await analyzer.getResourceUsage());
  expect(
    await analyzer.analyzeCard({kind: 'grade', front, back}),
  ).toMatchObject({status: 'ok'});
  const workers = await analyzer.getResourceUsage();
  expect(new Set(workers.map(({pid}) => pid)).size).toBe(2);
});

test('a worker killed during a card fails that card alone, and the queue continues', async () => {
  const singleWorkerAnalyzer = createWorkerPoolAnalyzer({
    workerCount: 1,
    pool: null,
  });
  onTestFinished(() => singleWorkerAnalyzer.close());
  const workers = await singleWorkerAnalyzer.getResourceUsage();
  const results = Promise.allSettled(
    [1, 2, 3].map(() =>
      singleWorkerAnalyzer.analyzeCard({
        kind: 'identify',
        front: emptyTable,
        back: null,
      }),
    ),
  );
  await killWorkers(workers);
  expect((await results).map(({status}) => status)).toEqual([
    'rejected',
    'fulfilled',
    'fulfilled',
  ]);
});

test('closes after a worker died while idle', async () => {
  const singleWorkerAnalyzer = createWorkerPoolAnalyzer({
    workerCount: 1,
    pool: null,
  });
  await killWorkers(await singleWorkerAnalyzer.getResourceUsage());
  await expect(singleWorkerAnalyzer.close()).resolves.toBeUndefined();
});
