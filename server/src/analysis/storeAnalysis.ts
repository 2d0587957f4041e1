import {
  type AnalyzeRequest,
  type Identification,
  MESSAGES,
  summarizeGrade,
} from '@mintgauge/core';
import {pickBy} from 'es-toolkit';
import {runInUserTransaction} from '../auth/runInUserTransaction';
import {
  type CardRow,
  IMAGE_COLUMNS,
  mapIdentityColumns,
} from '../cards/cards.mapper';
import {insertCardRow} from '../cards/cards.repository';
import {applyCardChanges, requireCard} from '../cards/cards.service';
import type {Transaction} from '../database/transaction';
import {consumeCredit} from '../entitlements/entitlements.service';
import {attachImages} from '../images/images.repository';
import {discardUnattachedImages, storeImages} from '../images/images.service';
import {consumeRateLimit, LOOKUP_LIMIT} from '../rateLimits/rateLimits.service';
import type {ReportRow} from '../reports/reports.mapper';
import {insertReportRow} from '../reports/reports.repository';
import type {Dependencies} from '../ServerDependencies';
import {
  type AnalysisKey,
  type AnalysisRow,
  findAnalysisRow,
  insertAnalysisRow,
} from './analysis.repository';
import {isAnotherCard} from './isAnotherCard';
import type {AnalyzerSuccess} from './runAnalyzer';

export type AnalysisCommand = AnalyzeRequest & AnalysisKey;

/** A successful analysis whose image files are already durable. */
interface Scan
  extends
    AnalysisCommand,
    Pick<AnalyzerSuccess, 'identification' | 'measurements'> {
  imageColumns: {
    front_image_id: string;
    back_image_id: string | null;
    thumbnail_image_id: string;
  };
  now: Date;
}

function mapIdentificationColumns(
  identification: Identification,
): Partial<CardRow> {
  const {serialNumber, slab, confidence, candidates} = identification;
  return {
    ...mapIdentityColumns(identification),
    serial_number: serialNumber,
    slab,
    confidence,
    candidates,
  };
}

/** True when a second identification, such as one with the back added, overrides a card that its owner has not confirmed. */
function isBetterIdentification(
  card: CardRow,
  {subjectName, confidence}: Identification,
): boolean {
  if (card.subject_name === MESSAGES.unknownCard) {
    return true;
  }
  return (
    card.confidence < 1 &&
    (confidence >= card.confidence || subjectName === card.subject_name)
  );
}

/** Returns what a new scan changes in a card: its missing images, and from an identification its identity. */
function selectRescanColumns(
  card: CardRow,
  {kind, identification, imageColumns}: Scan,
): Partial<CardRow> {
  if (isAnotherCard(card, identification)) {
    return {};
  }
  const selectMissing = (columns: Partial<CardRow>): Partial<CardRow> =>
    pickBy(columns, (_value, name) => card[name] === null);
  const readColumns =
    kind === 'identify'
      ? pickBy(
          mapIdentificationColumns(identification),
          value => value !== null,
        )
      : {};
  return {
    ...selectMissing(imageColumns),
    ...(isBetterIdentification(card, identification)
      ? readColumns
      : selectMissing(readColumns)),
  };
}

async function storeCard(
  transaction: Transaction,
  scan: Scan,
): Promise<CardRow> {
  const {userId, cardId, identification, imageColumns, now} = scan;
  if (cardId !== undefined) {
    const card = await requireCard(transaction, userId, cardId);
    return applyCardChanges(
      transaction,
      card,
      selectRescanColumns(card, scan),
      now,
    );
  }
  return insertCardRow(
    transaction,
    {
      user_id: userId,
      ...mapIdentificationColumns(identification),
      ...imageColumns,
      has_free_price_lookup: true,
    },
    now,
  );
}

async function storeReport(
  transaction: Transaction,
  card: CardRow,
  {measurements, imageColumns, now}: Scan,
): Promise<ReportRow | null> {
  if (measurements === null || imageColumns.back_image_id === null) {
    return null;
  }
  return insertReportRow(transaction, {
    user_id: card.user_id,
    card_id: card.id,
    measurements,
    summary: summarizeGrade(measurements),
    ...imageColumns,
    back_image_id: imageColumns.back_image_id,
    created_at: now,
  });
}

async function chargeAndStoreScan(
  transaction: Transaction,
  scan: Scan,
): Promise<AnalysisRow> {
  const {userId, kind, identification, now} = scan;
  if (kind === 'grade') {
    await consumeCredit(transaction, userId, now);
  } else {
    await consumeRateLimit(transaction, LOOKUP_LIMIT, userId, now);
  }
  const card = await storeCard(transaction, scan);
  const report = await storeReport(transaction, card, scan);
  const isRescan = scan.cardId !== undefined;
  const displayedIds = IMAGE_COLUMNS.filter(
    column => (report ?? card)[column] === scan.imageColumns[column],
  ).flatMap(column => scan.imageColumns[column] ?? []);
  await attachImages(
    transaction,
    {userId, cardId: card.id, reportId: isRescan && report ? report.id : null},
    {displayedIds, uploadIds: scan.imageIds},
  );
  return insertAnalysisRow(transaction, {
    user_id: userId,
    idempotency_key: scan.idempotencyKey,
    kind,
    card_id: card.id,
    report_id: report?.id ?? null,
    mismatched_subject_name:
      isRescan && isAnotherCard(card, identification)
        ? identification.subjectName
        : null,
    created_at: now,
  });
}

/**
 * Writes the image files, then in one transaction counts the credit and stores the card and report.
 * A crash before the commit leaves only images that expire. If the key is already stored, that analysis is returned.
 */
export async function storeAnalysis(
  dependencies: Dependencies<'pool' | 'clock' | 'logger' | 'imageStore'>,
  command: AnalysisCommand,
  {identification, measurements, images}: AnalyzerSuccess,
): Promise<AnalysisRow> {
  const {pool, clock, logger} = dependencies;
  const files = [images.thumbnail, images.front, images.back]
    .filter(bytes => bytes !== null)
    .map(bytes => ({bytes, contentType: 'image/jpeg'}));
  const imageIds = await storeImages(dependencies, command.userId, files);
  const [thumbnailId, frontId, backId = null] = imageIds;
  const imageColumns = {
    front_image_id: frontId,
    back_image_id: backId,
    thumbnail_image_id: thumbnailId,
  };
  try {
    return await runInUserTransaction(
      pool,
      command.userId,
      async transaction =>
        (await findAnalysisRow(transaction, command)) ??
        chargeAndStoreScan(transaction, {
          ...command,
          identification,
          measurements,
          imageColumns,
          now: clock.getNow(),
        }),
    );
  } finally {
    await discardUnattachedImages(pool, imageIds).catch(error =>
      logger.warn({err: error}, 'Unattached images remain until they expire'),
    );
  }
}
