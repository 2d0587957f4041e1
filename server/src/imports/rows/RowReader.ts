import {
  convertFromCents,
  convertToCents,
  MAX_FOLDER_NAME_LENGTH,
  removeNumberSign,
  type Slab,
  unescapeCell,
} from '@mintgauge/core';
import {capitalize, compact, uniq} from 'es-toolkit';
import {FIELD_LABELS, type ImportField} from '../table/headerSynonyms';
import type {TableRow} from '../table/readTable';
import {
  formatCondition,
  isUngraded,
  parseLanguage,
  parseSlabLabel,
  parseVariant,
} from './cardVocabulary';
import type {FileProfile} from './inferFileProfile';
import {listDateReadings} from './parseDate';
import {
  hasForeignCurrency,
  isUsDollar,
  listNumberReadings,
} from './parseNumber';

const MAX_QUOTED_LENGTH = 40;
const MONTH =
  '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|Mär|Mrz|Mai|Okt|Dez)';
/** What Excel saves after it took "4/10" for a date, or rounded a long number. */
const REWRITTEN_IDENTIFIER_PATTERN = new RegExp(
  `^(?:\\d{1,2}(?:-|\\. )${MONTH}(?:-\\d+)?|${MONTH}[- ]\\d{2}|\\d{1,2}[/.]\\d{1,2}[/.]\\d{4}|\\d{4}-\\d\\d-\\d\\d|\\d(?:[.,]\\d+)?E\\+\\d+)$`,
);
/** An integer in a number format, such as "1,856" or "12.0". */
const FORMATTED_INTEGER_PATTERN = /^(?:[1-9]\d?(?:[,. ]\d{3})+|\d+\.00?)$/;

const WARNINGS = {
  dateInNotes:
    "Dates that can't be read for certain are kept in each card's notes.",
  priceInNotes:
    "Purchase prices in another currency are kept in each card's notes, because Mintgauge counts in US dollars.",
  unconvertedPrice:
    "Some purchase prices have another currency's sign. Mintgauge shows the same amounts in US dollars, without converting them.",
  shortenedFolder: `Folder names are shortened to ${MAX_FOLDER_NAME_LENGTH} characters.`,
};

/** Converts one row's cells to card fields. A value that is unusable gives null and an entry in `errors`. */
export class RowReader {
  readonly errors: string[] = [];
  readonly warnings: string[] = [];
  /** Lines for the card's notes, which keep the values that no card field can hold. */
  private readonly extraNotes: string[] = [];

  constructor(
    private readonly profile: FileProfile,
    private readonly row: TableRow,
  ) {}

  readText(field: ImportField): string {
    return this.profile.columnMap.readField(this.row, field);
  }

  readIdentifier(field: ImportField): string | null {
    const text = this.readText(field);
    if (REWRITTEN_IDENTIFIER_PATTERN.test(text)) {
      return this.addError(
        field,
        'was turned into a date or rounded by a spreadsheet. Type it again with # in front, such as #4/10.',
      );
    }
    if (FORMATTED_INTEGER_PATTERN.test(text)) {
      return text.replace(/\.00?$|\D/g, '');
    }
    // Some exporters write ="001" or '57 to keep a number as text.
    return removeNumberSign(text.replace(/^="(.*)"$|^'(\d+)$/, '$1$2')) || null;
  }

  /** A season such as "1986-87" gives its first year. */
  readYear(): number | null {
    const text = this.readText('year');
    const [, year] =
      /^(\d{4})(?:\s*[-–/]\s*(?:\d{2}|\d{4})|[.,]0+)?$/.exec(text) ?? [];
    if (year === undefined) {
      return text === ''
        ? null
        : this.addError('year', 'must have four digits, such as 1986.');
    }
    return Number(year);
  }

  readQuantity(): number {
    return this.readNumber('quantity', /^[x×]\s*(?=\d)|(?<=\d) ?[x×]$/i) ?? 1;
  }

  readPurchasePrice(): number | null {
    const amountCents = this.readNumber('purchasePriceCents');
    const amount =
      amountCents === null
        ? this.readNumber('purchasePrice')
        : convertFromCents(amountCents);
    if (amount === null) {
      return null;
    }
    const currency = this.readText('currency');
    if (
      currency !== '' &&
      !isUsDollar(currency) &&
      !this.profile.columnMap.isOwnExport
    ) {
      this.addNote('Paid', `${amount.toFixed(2)} ${currency.toUpperCase()}`);
      this.warnings.push(WARNINGS.priceInNotes);
      return null;
    }
    if (hasForeignCurrency(this.readText('purchasePrice'))) {
      this.warnings.push(WARNINGS.unconvertedPrice);
    }
    return convertFromCents(convertToCents(amount));
  }

  readDate(field: ImportField): string | null {
    const text = this.readText(field);
    if (text === '') {
      return null;
    }
    const readings = listDateReadings(text, this.profile.dateOrder);
    if (readings.length === 1) {
      return readings[0];
    }
    this.addNote('Date', text);
    this.warnings.push(WARNINGS.dateInNotes);
    return null;
  }

  readLanguage(): string | null {
    const text = this.readText('language');
    return (
      (this.profile.columnMap.isOwnExport ? text : parseLanguage(text)) || null
    );
  }

  readVariants(): string[] {
    const {columnMap} = this.profile;
    const variants = columnMap.getColumns('variant').map(column => {
      const text = columnMap.readCell(this.row, column);
      return columnMap.isOwnExport ? text : parseVariant(text, column);
    });
    return uniq(compact(variants));
  }

  readFolderName(): string | null {
    const name = this.readText('folderName');
    if (name.length <= MAX_FOLDER_NAME_LENGTH) {
      return name || null;
    }
    this.warnings.push(WARNINGS.shortenedFolder);
    // The cut must not leave half of a surrogate pair.
    return name
      .slice(0, MAX_FOLDER_NAME_LENGTH)
      .replace(/[\uD800-\uDBFF]$/, '')
      .trim();
  }

  /** The company may have its own column, or be part of the grade, the grade's header or the condition. */
  readSlab(): Slab | null {
    const gradeText = compact([
      this.readText('slabCompany'),
      this.readText('slabGrade'),
    ]).join(' ');
    const [gradeColumn] = this.profile.columnMap.getColumns('slabGrade');
    const certificateNumber = this.readIdentifier('certificateNumber');
    // "9" under "PSA Grade" is a PSA 9.
    const headerText = /^\d/.test(gradeText)
      ? gradeColumn?.key.replace('grade', '')
      : '';
    const label =
      parseSlabLabel(`${gradeText} ${headerText ?? ''}`) ??
      this.readConditionSlab();
    if (label) {
      return {...label, certificateNumber};
    }
    this.addNote('Grade', isUngraded(gradeText) ? '' : gradeText);
    this.addNote('Certificate', certificateNumber ?? '');
    return null;
  }

  /** Returns the row's notes, its condition and details, and what the earlier reads could not place. */
  readNotes(): string {
    const {columnMap} = this.profile;
    const condition = this.readText('condition');
    const isConditionKept =
      condition !== '' && !isUngraded(condition) && !this.readConditionSlab();
    return compact([
      ...columnMap
        .getColumns('notes')
        .map(column =>
          columnMap.isOwnExport
            ? unescapeCell(this.row.cells[column.index] ?? '')
            : columnMap.readCell(this.row, column),
        ),
      isConditionKept && `Condition: ${formatCondition(condition)}`,
      ...columnMap.getColumns('details').map(column => {
        const text = columnMap.readCell(this.row, column);
        return text && `${capitalize(column.key)}: ${text}`;
      }),
      ...this.extraNotes,
    ]).join('\n');
  }

  private readConditionSlab(): Pick<Slab, 'company' | 'grade'> | null {
    const label = parseSlabLabel(this.readText('condition'));
    return label?.grade ? label : null;
  }

  private readNumber(
    field: ImportField,
    ignoredPattern?: RegExp,
  ): number | null {
    const text = this.readText(field);
    if (text === '') {
      return null;
    }
    const readings = listNumberReadings(
      ignoredPattern ? text.replace(ignoredPattern, '') : text,
      this.profile.decimalSeparator,
    );
    if (readings.length > 1) {
      return this.addError(
        field,
        `could mean ${readings.join(' or ')}. Write it without a thousands separator and with at most two decimals.`,
      );
    }
    return readings[0] ?? this.addError(field, "isn't a number.");
  }

  private addNote(label: string, text: string): void {
    if (text !== '') {
      this.extraNotes.push(`${label}: ${text}`);
    }
  }

  private addError(field: ImportField, predicate: string): null {
    const value = this.readText(field).slice(0, MAX_QUOTED_LENGTH);
    this.errors.push(`${FIELD_LABELS[field]} “${value}” ${predicate}`);
    return null;
  }
}
