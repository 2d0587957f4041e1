import {PDF_PAGE_SIZE_POINTS} from '../../../src/platform';

const POINTS_PER_PIXEL = 72 / 96;

/** The methods of jsPDF that the text layer uses. */
interface PdfDocument {
  setPage(pageNumber: number): void;
  setFontSize(sizePoints: number): void;
  text(text: string, x: number, y: number, options: object): void;
}

/** Lengths are in points, from the top left of the first page. */
interface TextRun {
  text: string;
  left: number;
  top: number;
  width: number;
  fontSize: number;
  isWrapped: boolean;
}

export function measureTextRuns(container: HTMLElement): TextRun[] {
  const {ownerDocument} = container;
  const origin = container.getBoundingClientRect();
  const walker = ownerDocument.createTreeWalker(
    container,
    NodeFilter.SHOW_TEXT,
  );
  const range = ownerDocument.createRange();
  const runs: TextRun[] = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent?.replace(/\s+/g, ' ').trim();
    if (text && node.parentElement) {
      range.selectNodeContents(node);
      const {left, top, width} = range.getBoundingClientRect();
      runs.push({
        text,
        left: (left - origin.left) * POINTS_PER_PIXEL,
        top: (top - origin.top) * POINTS_PER_PIXEL,
        width: width * POINTS_PER_PIXEL,
        fontSize:
          parseFloat(getComputedStyle(node.parentElement).fontSize) *
          POINTS_PER_PIXEL,
        isWrapped: [...range.getClientRects()].some(
          rectangle => rectangle.top > top,
        ),
      });
    }
  }
  return runs;
}

/** Writes invisible text over the raster pages, so that the file can be searched and read aloud as a phone's can. */
export function addTextLayer(pdf: PdfDocument, runs: readonly TextRun[]): void {
  const pageHeight = PDF_PAGE_SIZE_POINTS.height;
  for (const {text, left, top, width, fontSize, isWrapped} of runs) {
    pdf.setPage(Math.floor(top / pageHeight) + 1);
    pdf.setFontSize(fontSize);
    pdf.text(text, left, top % pageHeight, {
      baseline: 'top',
      maxWidth: isWrapped ? width : 0,
      renderingMode: 'invisible',
    });
  }
}
