import type {DocumentPicker} from '../../../src/platform';
import {pickFiles} from './pickFiles';

export const browserDocumentPicker: DocumentPicker = {
  async pickCsvDocument() {
    const [file] = await pickFiles({accept: '.csv,.tsv,.txt', multiple: false});
    return file
      ? {uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size}
      : null;
  },
};
