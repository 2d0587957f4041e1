import type {CardSide, Clock} from '@mintgauge/core';
import {format as formatTimestamp} from 'date-fns/format';
import {compact, deburr, orderBy} from 'es-toolkit';
import type {Platform, StoragePath} from '../../platform';
import {DEFAULT_SORT} from '../replica/collectionQuery';
import type {UserServices} from '../userServices';
import {formatCollectionCsv, formatReportCsv} from './cardCsv';
import {formatEbayDraftCsv} from './ebayDraftCsv';
import {type ExportRecord, loadExportRecords} from './ExportRecord';
import {CSV_MIME_TYPE} from './formatCsv';

const EXPORT_DIRECTORY = 'exports';
const MAX_FILE_NAME_LENGTH = 80;
const MIME_TYPES = {csv: CSV_MIME_TYPE, pdf: 'application/pdf'};

/** The content of a PDF report. */
export interface ReportDocument extends ExportRecord {
  /** Data URIs of the report's images, or of the card's when there is no report. */
  imageUris: Record<CardSide, string | null>;
  createdAt: string;
}

export interface ReportReference {
  cardId: string;
  /** The card's newest report when omitted. */
  reportId?: string;
}

interface ExporterDependencies
  extends
    Pick<Platform, 'fileSystem' | 'pdfRenderer' | 'shareSheet'>,
    Pick<UserServices, 'repository' | 'imageCache'> {
  clock: Clock;
}

/** Returns an ASCII name, which every file system and share target accepts. */
function createFileName(title: string, extension: string): string {
  const words = deburr(title).match(/[A-Za-z0-9]+/g) ?? [];
  return `${words.join('-').slice(0, MAX_FILE_NAME_LENGTH)}.${extension}`;
}

function createReportTitle({card}: ExportRecord): string {
  return compact(['Mintgauge report:', card.year, card.subjectName]).join(' ');
}

/** Builds files from the replica and offers them through the share sheet. */
export class ReportExporter {
  constructor(private readonly dependencies: ExporterDependencies) {}

  async shareReportPdf(
    reference: ReportReference,
    renderHtml: (document: ReportDocument) => string,
  ): Promise<void> {
    const {clock, pdfRenderer} = this.dependencies;
    const record = await this.loadReportRecord(reference);
    const html = renderHtml({
      ...record,
      imageUris: await this.loadImageUris(record),
      createdAt: clock.getNow().toISOString(),
    });
    await this.shareFile(createReportTitle(record), 'pdf', path =>
      pdfRenderer.renderPdf(html, path),
    );
  }

  async shareReportCsv(reference: ReportReference): Promise<void> {
    const record = await this.loadReportRecord(reference);
    await this.shareCsv(createReportTitle(record), formatReportCsv(record));
  }

  /** Without `cardIds`, exports every saved card. */
  async shareCollectionCsv(cardIds?: readonly string[]): Promise<void> {
    await this.shareCsv(
      this.createDatedTitle('collection'),
      formatCollectionCsv(await this.loadRecords(cardIds)),
    );
  }

  async shareEbayDrafts(cardIds: readonly string[]): Promise<void> {
    await this.shareCsv(
      this.createDatedTitle('eBay drafts'),
      formatEbayDraftCsv(await this.loadRecords(cardIds)),
    );
  }

  private async loadRecords(
    cardIds?: readonly string[],
  ): Promise<ExportRecord[]> {
    const {repository} = this.dependencies;
    const cards = cardIds
      ? orderBy(
          await repository.findCards(cardIds),
          ['savedAt', 'createdAt'],
          ['desc'],
        )
      : await repository.listCards({}, DEFAULT_SORT);
    return loadExportRecords(repository, cards);
  }

  private async loadReportRecord({
    cardId,
    reportId,
  }: ReportReference): Promise<ExportRecord> {
    const [record] = await this.loadRecords([cardId]);
    if (record === undefined) {
      throw new Error(`No card with cardId=${cardId} in the replica`);
    }
    const reports = await this.dependencies.repository.listReports(cardId);
    return {
      ...record,
      report: reports.find(({id}) => id === reportId) ?? record.report,
    };
  }

  private async loadImageUris({
    card,
    report,
  }: ExportRecord): Promise<ReportDocument['imageUris']> {
    const loadUri = async (imageId: string | null): Promise<string | null> =>
      imageId &&
      `data:image/jpeg;base64,${await this.dependencies.imageCache.readBase64(imageId)}`;
    // A report's images are its evidence, and showing the report cached them. Of an ungraded card, only the thumbnail
    // is certain to be available offline.
    const [front, back] = await Promise.all(
      report
        ? [loadUri(report.frontImageId), loadUri(report.backImageId)]
        : [
            loadUri(card.frontImageId).catch(() =>
              loadUri(card.thumbnailImageId),
            ),
            loadUri(card.backImageId).catch(() => null),
          ],
    );
    return {front, back};
  }

  private createDatedTitle(subject: string): string {
    return `Mintgauge ${subject} ${formatTimestamp(this.dependencies.clock.getNow(), 'yyyy-MM-dd')}`;
  }

  private shareCsv(title: string, csv: string): Promise<void> {
    return this.shareFile(title, 'csv', path =>
      this.dependencies.fileSystem.writeTextFile(path, csv),
    );
  }

  private async shareFile(
    title: string,
    extension: keyof typeof MIME_TYPES,
    writeFile: (path: StoragePath) => Promise<void>,
  ): Promise<void> {
    const {fileSystem, shareSheet} = this.dependencies;
    const path = `${EXPORT_DIRECTORY}/${createFileName(title, extension)}`;
    try {
      await writeFile(path);
      await shareSheet.shareFile(
        {path, mimeType: MIME_TYPES[extension]},
        {title},
      );
    } finally {
      // The share sheet has taken its own copy.
      await fileSystem.deletePath(path);
    }
  }
}
