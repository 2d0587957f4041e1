import {readFile} from 'node:fs/promises';
import {DAY_MS} from '@mintgauge/core';
import {
  type AnalysisKey,
  type AnalysisRow,
  findAnalysisRow,
} from '../../../server/src/analysis/analysis.repository';
import {runAnalyzer} from '../../../server/src/analysis/runAnalyzer';
import {storeAnalysis} from '../../../server/src/analysis/storeAnalysis';
import {runInUserTransaction} from '../../../server/src/auth/runInUserTransaction';
import type {CardRow} from '../../../server/src/cards/cards.mapper';
import {
  findCardRow,
  updateCardRow,
} from '../../../server/src/cards/cards.repository';
import {priceCard} from '../../../server/src/prices/prices.service';
import type {ServerDependencies} from '../../../server/src/ServerDependencies';
import {SAMPLE_CARDS, type SampleCardId} from '../../samples/sampleCards';
import {getSamplePhotoPath} from '../../samples/samplePhotos';
import {createSampleMarketSource} from '../createSampleMarketSource';

const HISTORY_DAY_COUNT = 45;

async function gradeSampleCard(
  dependencies: ServerDependencies,
  key: AnalysisKey,
  sampleId: SampleCardId,
): Promise<AnalysisRow> {
  const reply = await runAnalyzer(dependencies, {
    kind: 'grade',
    front: await readFile(getSamplePhotoPath(`${sampleId}-front`)),
    back: await readFile(getSamplePhotoPath(`${sampleId}-back`)),
  });
  if (reply.status !== 'ok') {
    throw new Error(`Sample card ${sampleId} has status ${reply.status}`);
  }
  return storeAnalysis(
    dependencies,
    {...key, kind: 'grade', imageIds: []},
    reply,
  );
}

async function saveWithPriceHistory(
  dependencies: ServerDependencies,
  card: CardRow,
): Promise<void> {
  const now = dependencies.clock.getNow();
  const getPastTime = (ageDays: number): Date =>
    new Date(now.getTime() - ageDays * DAY_MS);
  for (let ageDays = HISTORY_DAY_COUNT - 1; ageDays >= 0; ageDays -= 1) {
    const clock = {getNow: () => getPastTime(ageDays)};
    await priceCard(
      {...dependencies, clock, marketSource: createSampleMarketSource(clock)},
      card,
      true,
    );
  }
  const savedAt = getPastTime(HISTORY_DAY_COUNT - 1);
  await runInUserTransaction(dependencies.pool, card.user_id, transaction =>
    updateCardRow(
      transaction,
      card.id,
      {created_at: savedAt, saved_at: savedAt},
      now,
    ),
  );
}

/**
 * Grades, prices and saves each sample card once, and returns the number added. A card is saved last, so a later call
 * completes an interrupted one. A card that the user deleted stays deleted.
 */
export async function seedSampleCollection(
  dependencies: ServerDependencies,
  userId: string,
  signal?: AbortSignal,
): Promise<number> {
  const {pool} = dependencies;
  let addedCount = 0;
  for (const {id: sampleId} of SAMPLE_CARDS) {
    if (signal?.aborted) {
      break;
    }
    const key = {userId, idempotencyKey: `sample-${sampleId}`};
    const {card_id: cardId} =
      (await findAnalysisRow(pool, key)) ??
      (await gradeSampleCard(dependencies, key, sampleId));
    const card =
      cardId === null ? null : await findCardRow(pool, userId, cardId);
    if (card?.saved_at === null) {
      await saveWithPriceHistory(dependencies, card);
      addedCount += 1;
    }
  }
  return addedCount;
}
