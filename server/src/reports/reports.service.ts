import {runInUserTransaction} from '../auth/runInUserTransaction';
import {IMAGE_COLUMNS} from '../cards/cards.mapper';
import {updateCardRow} from '../cards/cards.repository';
import {requireCard} from '../cards/cards.service';
import {requireFound} from '../http/ApiError';
import {cleanUpImagesJob} from '../images/cleanUpImages.job';
import {releaseReportImages} from '../images/images.repository';
import {enqueueJob} from '../jobs/Job';
import type {Dependencies} from '../ServerDependencies';
import {
  deleteReportRow,
  findLatestReportRow,
  findReportRow,
} from './reports.repository';

/** Deletes a report with its images and adjustments. A card that displayed those images takes its latest remaining report's. */
export function deleteReport(
  {pool, clock}: Dependencies<'pool' | 'clock'>,
  userId: string,
  reportId: string,
): Promise<void> {
  return runInUserTransaction(pool, userId, async transaction => {
    const report = requireFound(
      await findReportRow(transaction, userId, reportId),
      'report',
    );
    const releasedIds = new Set<string | null>(
      await releaseReportImages(transaction, reportId),
    );
    await deleteReportRow(transaction, reportId);

    const card = await requireCard(transaction, userId, report.card_id);
    const latestReport = await findLatestReportRow(transaction, card.id);
    const replacements = IMAGE_COLUMNS.filter(column =>
      releasedIds.has(card[column]),
    ).map(column => [column, latestReport?.[column] ?? null]);
    await updateCardRow(
      transaction,
      card.id,
      Object.fromEntries(replacements),
      clock.getNow(),
    );
    await enqueueJob(transaction, cleanUpImagesJob, {});
  });
}
