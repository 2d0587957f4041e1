import {
  type AnalysisKind,
  type Card,
  convertFromCents,
  convertToCents,
} from '@mintgauge/core';
import {groupBy, maxBy, orderBy, sumBy} from 'es-toolkit';
import type {CollectionCard} from '../replica/collectionQuery';
import {hasSucceeded, type PendingJob} from './PendingJob';

/** A captured card that is not saved: its job until the analysis succeeds, then its card. */
export type Scan = {id: string; createdAt: string} & (
  | {type: 'job'; job: PendingJob}
  | {type: 'card'; card: CollectionCard; isPricePending: boolean}
);

export interface BatchSettings {
  batchId: string;
  kind: AnalysisKind;
  hasBacks: boolean;
}

export interface Batch {
  type: 'batch';
  id: string;
  /** The time of the latest capture. */
  createdAt: string;
  /** The settings of the latest capture. */
  settings: BatchSettings;
  /** In capture order. */
  scans: Scan[];
  /** The jobs that have not produced a card. */
  jobs: PendingJob[];
  cards: CollectionCard[];
  totalValue: number;
  /** Null unless at least two cards have a value. */
  mostValuableCardId: string | null;
}

/** Returns the settings that capture more cards like `job`. */
export function getBatchSettings(
  batchId: string,
  job: PendingJob,
): BatchSettings {
  return {batchId, kind: job.kind, hasBacks: job.localImagePaths.length > 1};
}

function createCardScan(card: CollectionCard, job?: PendingJob): Scan {
  const {id, createdAt} = job ?? card;
  return {
    type: 'card',
    id,
    createdAt,
    card,
    isPricePending: job?.isPricePending ?? false,
  };
}

function createBatch(
  batchId: string,
  latestJob: PendingJob,
  scans: Scan[],
): Batch {
  const cards = scans.flatMap(scan =>
    scan.type === 'card' ? [scan.card] : [],
  );
  const pricedCards = cards.filter(card => card.estimatedValue !== null);
  const getValueCents = (card: Card): number =>
    convertToCents(card.estimatedValue ?? 0);
  return {
    type: 'batch',
    id: batchId,
    createdAt: latestJob.createdAt,
    settings: getBatchSettings(batchId, latestJob),
    scans,
    jobs: scans.flatMap(scan => (scan.type === 'job' ? [scan.job] : [])),
    cards,
    totalValue: convertFromCents(
      sumBy(cards, card => getValueCents(card) * card.quantity),
    ),
    mostValuableCardId:
      pricedCards.length > 1 ? maxBy(pricedCards, getValueCents)!.id : null,
  };
}

/** Returns the entries of Recent scans, newest first. Each batch is one entry, until all its cards are saved or discarded. */
export function groupScans(
  jobs: readonly PendingJob[],
  unsavedCards: readonly CollectionCard[],
): (Scan | Batch)[] {
  const remainingCards = new Map(unsavedCards.map(card => [card.id, card]));
  function listJobScans(job: PendingJob): Scan[] {
    const jobScan: Scan = {
      type: 'job',
      id: job.id,
      createdAt: job.createdAt,
      job,
    };
    // A scan of an existing card stays listed until its Result is opened, which deletes the job.
    if (job.cardId !== null) {
      return [jobScan];
    }
    const card = hasSucceeded(job) && remainingCards.get(job.outcome.cardId);
    if (card) {
      remainingCards.delete(card.id);
      return [createCardScan(card, job)];
    }
    // A job that has just succeeded stays listed, since `unsavedCards` is read a moment later.
    return hasSucceeded(job) && !job.isPricePending ? [] : [jobScan];
  }

  const {'': singleJobs = [], ...jobsByBatch} = groupBy(
    jobs,
    job => job.batchId ?? '',
  );
  const batches = Object.entries(jobsByBatch)
    .map(([batchId, batchJobs]) =>
      createBatch(
        batchId,
        batchJobs[batchJobs.length - 1],
        batchJobs.flatMap(listJobScans),
      ),
    )
    .filter(batch => batch.scans.length > 0);
  const singleScans = singleJobs.flatMap(listJobScans);
  const syncedScans = [...remainingCards.values()].map(card =>
    createCardScan(card),
  );
  return orderBy(
    [...batches, ...singleScans, ...syncedScans],
    ['createdAt'],
    ['desc'],
  );
}
