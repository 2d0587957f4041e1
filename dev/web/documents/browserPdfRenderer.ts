import type html2pdf from 'html2pdf.js';
import html2pdfScriptUrl from 'html2pdf.js/dist/html2pdf.bundle.min.js?url';
import {PDF_PAGE_SIZE_POINTS, type PdfRenderer} from '../../../src/platform';
import {writeFile} from '../storage/opfsFileSystem';
import {addTextLayer, measureTextRuns} from './pdfTextLayer';

/** 3 device pixels per CSS pixel is 288 dpi. */
const RASTER_SCALE = 3;

function appendAndLoad(parent: Element, element: HTMLElement): Promise<Event> {
  return new Promise((resolve, reject) => {
    element.onload = resolve;
    element.onerror = () =>
      reject(new Error(`Element tagName=${element.tagName} failed to load`));
    parent.append(element);
  });
}

/** html2canvas draws a background image at one device pixel per CSS pixel, but an `img` at full resolution. */
function replaceBackgroundImages(frameDocument: Document): void {
  for (const element of frameDocument.querySelectorAll('div')) {
    const {backgroundImage, backgroundSize} = getComputedStyle(element);
    if (backgroundImage.startsWith('url') && backgroundSize === '100% 100%') {
      const image = frameDocument.createElement('img');
      image.src = backgroundImage.split('"')[1];
      image.style.cssText = 'display: block; width: 100%; height: 100%';
      element.style.backgroundImage = 'none';
      element.append(image);
    }
  }
}

/** html2pdf renders in the document that loads it, so it runs in a frame, apart from the app's styles. */
export const browserPdfRenderer: PdfRenderer = {
  async renderPdf(html, path) {
    const {width, height} = PDF_PAGE_SIZE_POINTS;
    const frame = document.createElement('iframe');
    frame.style.cssText = `position: fixed; visibility: hidden; width: ${width}pt; height: ${height}pt`;
    frame.srcdoc = html;
    try {
      await appendAndLoad(document.body, frame);
      const frameWindow = frame.contentWindow as Window & {
        html2pdf: typeof html2pdf;
      };
      const script = frameWindow.document.createElement('script');
      script.src = html2pdfScriptUrl;
      await appendAndLoad(frameWindow.document.head, script);
      replaceBackgroundImages(frameWindow.document);
      const worker = frameWindow
        .html2pdf()
        .set({
          html2canvas: {scale: RASTER_SCALE, logging: false},
          jsPDF: {unit: 'pt', format: [width, height]},
        })
        .from(frameWindow.document.body)
        .toContainer();
      const textRuns = measureTextRuns(await worker.get('container'));
      const pdf = await worker.toPdf().get('pdf');
      addTextLayer(pdf, textRuns);
      await writeFile(path, pdf.output('arraybuffer'));
    } finally {
      frame.remove();
    }
  },
};
