import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {
  type DocumentPicker,
  PDF_PAGE_SIZE_POINTS,
  type PdfRenderer,
  type ShareSheet,
} from '../Documents';
import {getFileName} from '../FileSystem';
import {convertPathToUri} from './fileUris';
import {
  deleteIfPresent,
  getAbsolutePath,
  moveIntoStorage,
} from './nativeFileSystem';

/** The Android file provider of react-native-share exposes the cache directory, not the app's storage. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

export const nativeShareSheet: ShareSheet = {
  async shareFile({path, mimeType}, {title}) {
    // The receiving app may read the copy after the sheet closes, so it stays until the next share.
    const sharedPath = `${SHARE_DIRECTORY}/${getFileName(path)}`;
    await deleteIfPresent(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    await copyFile(getAbsolutePath(path), sharedPath);
    await Share.open({
      url: convertPathToUri(sharedPath),
      type: mimeType,
      title,
      subject: title,
      failOnCancel: false,
    });
  },
};

export const nativePdfRenderer: PdfRenderer = {
  async renderPdf(html, path) {
    const {filePath} = await generatePDF({
      html,
      ...PDF_PAGE_SIZE_POINTS,
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    await moveIntoStorage(filePath, path);
  },
};

export const nativeDocumentPicker: DocumentPicker = {
  async pickCsvDocument() {
    try {
      // Android providers report CSV files under many MIME types, so none is filtered out.
      const [{uri, name, size}] = await pick({type: [types.allFiles]});
      const [copy] = await keepLocalCopy({
        files: [{uri, fileName: 'import.csv'}],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(
          `Copy of document name=${name} failed: ${copy.copyError}`,
        );
      }
      return {uri: copy.localUri, name: name ?? 'import.csv', sizeBytes: size};
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
