import type {ReportDocument} from '../../../services/export/ReportExporter';
import {CARD_SIDES} from '../../../utils/sides';
import {renderEvidencePages} from './evidencePages';
import {html} from './html';
import {renderLogo} from './reportMarks';
import {REPORT_STYLES} from './reportStyles';
import {renderSummaryPage} from './summaryPage';

/** Returns a card's report as a self-contained document for `PdfRenderer`. It has no script and loads nothing. */
export function renderReportHtml(document: ReportDocument): string {
  const {card, report, imageUris} = document;
  const evidencePages = (report ? renderEvidencePages(report) : []).map(
    (content, pageIndex, pages) =>
      html`<section class="page">
        <div class="row running-head">
          ${renderLogo(18)}
          <b class="fill">${card.subjectName}</b>
          <div class="caption">
            Mintgauge estimate, not a professional grade · Page ${pageIndex + 2}
            of ${pages.length + 1}
          </div>
        </div>
        ${content}
      </section>`,
  );
  const photoRules = CARD_SIDES.map(
    side => `.${side} {background-image: url(${imageUris[side]})}`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Mintgauge report: ${card.subjectName}</title>
        ${REPORT_STYLES}
        <style>
          ${report && photoRules}
        </style>
      </head>
      <body>
        <section class="page summary">${renderSummaryPage(document)}</section>
        ${evidencePages}
      </body>
    </html>`.markup;
}
