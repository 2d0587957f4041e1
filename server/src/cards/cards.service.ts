import {isDeepStrictEqual} from 'node:util';
import {
  type BulkSave,
  cardIdentitySchema,
  type CardPatch,
  convertToCents,
} from '@mintgauge/core';
import {runInUserTransaction} from '../auth/runInUserTransaction';
import type {Pool, Queryable} from '../database/pool';
import type {Transaction} from '../database/transaction';
import {requireFolder} from '../folders/folders.service';
import {createNotFoundError, requireFound} from '../http/ApiError';
import {cleanUpImagesJob} from '../images/cleanUpImages.job';
import {releaseCardImages} from '../images/images.repository';
import {enqueueJob} from '../jobs/Job';
import {supersedeSnapshots} from '../prices/prices.repository';
import type {Dependencies} from '../ServerDependencies';
import {
  type CardRow,
  mapCardIdentity,
  mapIdentityColumns,
  mapMarketQuery,
} from './cards.mapper';
import {
  deleteCardRows,
  findCardRow,
  ownsAllCards,
  saveCardRows,
  updateCardRow,
} from './cards.repository';

const IDENTITY_FIELDS = cardIdentitySchema.keyof().options;
const UNPRICED_COLUMNS = {
  estimated_value_cents: null,
  valued_at: null,
  price_checked_at: null,
};

export async function requireCard(
  database: Queryable,
  userId: string,
  cardId: string,
): Promise<CardRow> {
  return requireFound(await findCardRow(database, userId, cardId), 'card');
}

export function haveSameMarketQuery(left: CardRow, right: CardRow): boolean {
  return isDeepStrictEqual(mapMarketQuery(left), mapMarketQuery(right));
}

/** Updates a card. A change to what the market is searched for supersedes the card's snapshots and value. */
export async function applyCardChanges(
  transaction: Transaction,
  card: CardRow,
  changes: Partial<CardRow>,
  now: Date,
): Promise<CardRow> {
  if (haveSameMarketQuery(card, {...card, ...changes})) {
    return updateCardRow(transaction, card.id, changes, now);
  }
  await supersedeSnapshots(transaction, card.id);
  return updateCardRow(
    transaction,
    card.id,
    {...changes, ...UNPRICED_COLUMNS},
    now,
  );
}

function convertPatchToColumns(
  card: CardRow,
  patch: CardPatch,
  now: Date,
): Partial<CardRow> {
  const isIdentityConfirmed = IDENTITY_FIELDS.some(field => field in patch);
  const columns: Partial<CardRow> = {
    ...mapIdentityColumns({...mapCardIdentity(card), ...patch}),
    ...(isIdentityConfirmed && {confidence: 1, candidates: []}),
    serial_number: patch.serialNumber,
    slab: patch.slab,
    folder_id: patch.folderId,
    quantity: patch.quantity,
    notes: patch.notes,
    purchase_price_cents:
      patch.purchasePrice && convertToCents(patch.purchasePrice),
    saved_at:
      typeof patch.savedAt === 'string'
        ? (card.saved_at ?? now)
        : patch.savedAt,
  };
  return Object.fromEntries(
    Object.entries(columns).filter(([, value]) => value !== undefined),
  );
}

export function patchCard(
  {pool, clock}: Dependencies<'pool' | 'clock'>,
  userId: string,
  cardId: string,
  patch: CardPatch,
): Promise<CardRow> {
  return runInUserTransaction(pool, userId, async transaction => {
    const card = await requireCard(transaction, userId, cardId);
    if (patch.folderId) {
      await requireFolder(transaction, userId, patch.folderId);
    }
    const now = clock.getNow();
    return applyCardChanges(
      transaction,
      card,
      convertPatchToColumns(card, patch, now),
      now,
    );
  });
}

/** Deletes cards, whose ownership the caller has checked, with their reports, snapshots and images. */
export async function removeCards(
  transaction: Transaction,
  cardIds: string[],
): Promise<void> {
  await releaseCardImages(transaction, cardIds);
  await deleteCardRows(transaction, cardIds);
  await enqueueJob(transaction, cleanUpImagesJob, {});
}

async function requireCards(
  database: Queryable,
  userId: string,
  cardIds: string[],
): Promise<void> {
  if (!(await ownsAllCards(database, userId, cardIds))) {
    throw createNotFoundError('card');
  }
}

/** Deletes all of the cards, or none if the user lacks one of them. */
export function deleteCards(
  pool: Pool,
  userId: string,
  cardIds: string[],
): Promise<void> {
  return runInUserTransaction(pool, userId, async transaction => {
    await requireCards(transaction, userId, cardIds);
    await removeCards(transaction, cardIds);
  });
}

/** Puts all of the cards in the collection and the folder, or none if the user lacks one of them. */
export function saveCards(
  {pool, clock}: Dependencies<'pool' | 'clock'>,
  userId: string,
  {cardIds, folderId}: BulkSave,
): Promise<void> {
  return runInUserTransaction(pool, userId, async transaction => {
    await requireCards(transaction, userId, cardIds);
    if (folderId !== null) {
      await requireFolder(transaction, userId, folderId);
    }
    await saveCardRows(transaction, cardIds, folderId, clock.getNow());
  });
}
