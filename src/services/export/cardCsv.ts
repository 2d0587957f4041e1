import {
  addNumberSign,
  CATEGORY_LABELS,
  COLLECTION_HEADERS as HEADERS,
  CORNER_LABELS,
  CORNER_NAMES,
  DEFECT_KIND_LABELS,
  DEFECT_SEVERITY_LABELS,
  type GradeReport,
  MESSAGES,
} from '@mintgauge/core';
import type {ExportRecord} from './ExportRecord';
import {type CsvColumn, formatCsv} from './formatCsv';

function createReportColumn(
  header: string,
  getValue: (report: GradeReport) => string | number,
): CsvColumn {
  return [header, ({report}) => report && getValue(report)];
}

/** Returns "55/45 L/R". Without its suffix, Excel would read a ratio such as 10/90 as a date. */
function formatRatio(ratio: string | null, axisLabel: string): string {
  return ratio === null ? MESSAGES.notMeasurable : `${ratio} ${axisLabel}`;
}

const IDENTITY_COLUMNS: readonly CsvColumn[] = [
  [HEADERS.subjectName, ({card}) => card.subjectName],
  [HEADERS.category, ({card}) => CATEGORY_LABELS[card.category]],
  [HEADERS.year, ({card}) => card.year],
  [HEADERS.setName, ({card}) => card.setName],
  [HEADERS.manufacturer, ({card}) => card.manufacturer],
  [HEADERS.cardNumber, ({card}) => addNumberSign(card.cardNumber)],
  [HEADERS.variant, ({card}) => card.variant],
  [HEADERS.language, ({card}) => card.language],
  [HEADERS.serialNumber, ({card}) => addNumberSign(card.serialNumber)],
  [HEADERS.slabCompany, ({card}) => card.slab?.company],
  [HEADERS.slabGrade, ({card}) => card.slab?.grade],
  [
    HEADERS.certificateNumber,
    ({card}) => addNumberSign(card.slab?.certificateNumber),
  ],
];

const VALUE_COLUMNS: readonly CsvColumn[] = [
  ['Estimated value', ({card}) => card.estimatedValue],
  [HEADERS.currency, ({card}) => card.currency],
  ['Lowest asking price', ({price}) => price?.low],
  ['Highest asking price', ({price}) => price?.high],
  ['Listings', ({price}) => price?.sampleCount],
  [
    'Value source',
    ({price}) =>
      price && (price.source === 'ebay' ? 'eBay asking prices' : 'Sample data'),
  ],
  ['Value date', ({card}) => card.valuedAt],
];

const GRADE_COLUMNS: readonly CsvColumn[] = [
  createReportColumn('Estimated grade', report => report.overall),
  createReportColumn('Likely PSA low', report => report.psaGradeRange.minGrade),
  createReportColumn(
    'Likely PSA high',
    report => report.psaGradeRange.maxGrade,
  ),
  createReportColumn(
    'Centering',
    report => report.centeringScore ?? MESSAGES.notMeasurable,
  ),
  ...CORNER_NAMES.map(corner =>
    createReportColumn(
      `${CORNER_LABELS[corner]} corner`,
      report => report[corner],
    ),
  ),
  createReportColumn('Edges', report => report.edges),
  createReportColumn('Surface', report => report.surface),
  createReportColumn('Front left-right', report =>
    formatRatio(report.centeringFrontLR, 'L/R'),
  ),
  createReportColumn('Front top-bottom', report =>
    formatRatio(report.centeringFrontTB, 'T/B'),
  ),
  createReportColumn('Back left-right', report =>
    formatRatio(report.centeringBackLR, 'L/R'),
  ),
  createReportColumn('Back top-bottom', report =>
    formatRatio(report.centeringBackTB, 'T/B'),
  ),
  createReportColumn('Adjusted by owner', report =>
    report.isOwnerAdjusted ? 'Yes' : 'No',
  ),
  createReportColumn('Date graded', report => report.createdAt),
];

const COLLECTION_COLUMNS: readonly CsvColumn[] = [
  ...IDENTITY_COLUMNS,
  [HEADERS.quantity, ({card}) => card.quantity],
  [HEADERS.folderName, ({folderName}) => folderName],
  [HEADERS.notes, ({card}) => card.notes],
  [HEADERS.purchasePrice, ({card}) => card.purchasePrice],
  ...VALUE_COLUMNS,
  ...GRADE_COLUMNS,
  [HEADERS.savedAt, ({card}) => card.savedAt],
  [HEADERS.createdAt, ({card}) => card.createdAt],
  [HEADERS.sourceCardId, ({card}) => card.id],
];

/** A report goes to buyers, so it omits the owner's notes, folder and purchase price. */
const REPORT_COLUMNS: readonly CsvColumn[] = [
  ...IDENTITY_COLUMNS,
  ...GRADE_COLUMNS,
  createReportColumn('Defects', ({defects}) =>
    defects
      .map(
        ({kind, severity, side}) =>
          `${DEFECT_KIND_LABELS[kind]} (${DEFECT_SEVERITY_LABELS[severity].toLowerCase()}, ${side})`,
      )
      .join('; '),
  ),
  createReportColumn('Explanation', report => report.explanation),
  ...VALUE_COLUMNS,
];

export function formatCollectionCsv(records: readonly ExportRecord[]): string {
  return formatCsv(COLLECTION_COLUMNS, records);
}

export function formatReportCsv(record: ExportRecord): string {
  return formatCsv(REPORT_COLUMNS, [record]);
}
