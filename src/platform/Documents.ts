import type {StoragePath, StoredFile} from './FileSystem';

export interface ShareSheet {
  /** Offers the file under the last segment of its path. It takes a copy, and also resolves on dismissal. */
  shareFile(file: StoredFile, options: {title: string}): Promise<void>;
}

/** US Letter. */
export const PDF_PAGE_SIZE_POINTS = {width: 612, height: 792} as const;

export interface PdfRenderer {
  /** Writes `html` as a PDF file at `path`. Images must be data URIs; the HTML supplies its own margins. */
  renderPdf(html: string, path: StoragePath): Promise<void>;
}

/** A document in temporary storage. `FileSystem.copyIntoStorage` makes it available for upload. */
export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number | null;
}

export interface DocumentPicker {
  /** Picks one CSV or other delimited text file. Returns null when cancelled. */
  pickCsvDocument(): Promise<PickedDocument | null>;
}
