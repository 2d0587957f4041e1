import {systemClock} from '@mintgauge/core';
import {getFileName} from '../../src/platform';
import {ReportExporter} from '../../src/services/export/ReportExporter';
import type {TestDevice} from './TestDevice';

/** Returns the device's exporter and the files that reach its share sheet. A PDF's text is the HTML given to the renderer. */
export function createTestExporter({services, fileSystem}: TestDevice) {
  const sharedFiles: {name: string; mimeType: string; text: string}[] = [];
  const exporter = new ReportExporter({
    ...services,
    fileSystem,
    clock: systemClock,
    pdfRenderer: {
      renderPdf: (html, path) => fileSystem.writeTextFile(path, html),
    },
    shareSheet: {
      async shareFile({path, mimeType}) {
        sharedFiles.push({
          name: getFileName(path),
          mimeType,
          text: fileSystem.files.get(path)!.toString(),
        });
      },
    },
  });
  return {exporter, sharedFiles};
}
