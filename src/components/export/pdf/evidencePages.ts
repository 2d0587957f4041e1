import {
  type CardSide,
  CORNER_LABELS,
  CORNER_NAMES,
  getCenteringGradeLimits,
  type GradeReport,
  MESSAGES,
} from '@mintgauge/core';
import {chunk} from 'es-toolkit';
import {FIXED_COLORS} from '../../../theme/colors';
import {CARD_SIDES, SIDE_LABELS} from '../../../utils/sides';
import {getCornerRegion, getDefectRegion} from '../../report/closeUpRegions';
import {describeDefect} from '../../report/defectText';
import {html, type Html, type HtmlContent} from './html';
import {
  renderCenteringImage,
  renderCloseUp,
  renderDefectImage,
} from './reportFigures';
import {OWNER_ADJUSTED_NOTICE} from './reportMarks';

const CORNER_CLOSE_UP_PIXELS = 124;
const DEFECT_CLOSE_UP_PIXELS = 72;
/** The rows that fit below the marked images, and on each further page. */
const FIRST_PAGE_DEFECT_COUNT = 10;
const PAGE_DEFECT_COUNT = 20;

function renderSideCentering(report: GradeReport, side: CardSide): HtmlContent {
  const geometry = report.geometry[side];
  const [leftRight, topBottom] = (
    side === 'front'
      ? [report.centeringFrontLR, report.centeringFrontTB]
      : [report.centeringBackLR, report.centeringBackTB]
  ).map(ratio => ratio ?? MESSAGES.notMeasurable);
  return (
    geometry &&
    html`<div>
      ${renderCenteringImage(side, geometry)}
      <div class="row centered spaced">
        <div class="fill">
          <div class="score">${leftRight}</div>
          <div class="caption">${SIDE_LABELS[side]} left-right</div>
        </div>
        <div class="fill">
          <div class="score">${topBottom}</div>
          <div class="caption">${SIDE_LABELS[side]} top-bottom</div>
        </div>
      </div>
    </div>`
  );
}

function renderCentering(report: GradeReport): Html {
  const limits = getCenteringGradeLimits(report.centeringPercentages).map(
    ({grader, label}) => `${grader} ${label}`,
  );
  const footnote =
    limits.length === 0
      ? 'This card has no border or frame to measure, so its grade comes from corners, edges and surface.'
      : html`<div class="fill">
            Best grade this centering allows: <b>${limits.join(' · ')}</b>
          </div>
          <div
            class="swatch"
            style="background: ${FIXED_COLORS.outerLine}"></div>
          Card edge
          <div
            class="swatch"
            style="background: ${FIXED_COLORS.innerLine}"></div>
          Inner frame`;
  return html`<h2>Centering</h2>
    ${report.isOwnerAdjusted && OWNER_ADJUSTED_NOTICE}
    <div class="columns">
      ${CARD_SIDES.map(side => renderSideCentering(report, side))}
    </div>
    <div class="row caption spaced">${footnote}</div>`;
}

function renderCorners(report: GradeReport): Html {
  const scores = CORNER_NAMES.map(
    corner =>
      html`<div class="row" style="width: ${CORNER_CLOSE_UP_PIXELS}px">
        <div class="fill">${CORNER_LABELS[corner]}</div>
        <div class="score">${report[corner]}</div>
      </div>`,
  );
  const sideRows = CARD_SIDES.map(side => {
    const geometry = report.geometry[side];
    const closeUps =
      geometry &&
      CORNER_NAMES.map(corner =>
        renderCloseUp(
          side,
          getCornerRegion(geometry, corner),
          CORNER_CLOSE_UP_PIXELS,
        ),
      );
    return (
      closeUps &&
      html`<div class="row corners">
        <div class="caption">${SIDE_LABELS[side]}</div>
        ${closeUps}
      </div>`
    );
  });
  return html`<h2>Corners</h2>
    <div class="row corners">
      <div class="caption"></div>
      ${scores}
    </div>
    ${sideRows}`;
}

function renderDefectRow(report: GradeReport, defectIndex: number): Html {
  const defect = report.defects[defectIndex];
  const geometry = report.geometry[defect.side];
  const {title, detail} = describeDefect(defect);
  return html`<div class="row defect">
    ${geometry && renderCloseUp(defect.side, getDefectRegion(geometry, defect.boundingBox), DEFECT_CLOSE_UP_PIXELS)}
    <div class="defect-number">${defectIndex + 1}</div>
    <div class="fill">
      <b>${title}</b>
      <div class="caption">${detail}</div>
    </div>
  </div>`;
}

function renderDefectPages(report: GradeReport): Html[] {
  const {defects} = report;
  if (defects.length === 0) {
    return [];
  }
  const rows = defects.map((_defect, defectIndex) =>
    renderDefectRow(report, defectIndex),
  );
  const images = CARD_SIDES.map(side => {
    const geometry = report.geometry[side];
    return (
      geometry && html`<div>${renderDefectImage(side, geometry, defects)}</div>`
    );
  });
  return [
    html`<h2>Defects (${defects.length})</h2>
      <div class="columns">${images}</div>
      <div class="grid defects">
        ${rows.slice(0, FIRST_PAGE_DEFECT_COUNT)}
      </div>`,
    ...chunk(rows.slice(FIRST_PAGE_DEFECT_COUNT), PAGE_DEFECT_COUNT).map(
      pageRows =>
        html`<h2>Defects, continued</h2>
          <div class="grid">${pageRows}</div>`,
    ),
  ];
}

/** The pages that show what the grade was measured from: centering, corners and defects. */
export function renderEvidencePages(report: GradeReport): Html[] {
  return [
    html`${renderCentering(report)} ${renderCorners(report)}
      <p class="caption">
        Corners are named as seen from the front, and the lowest score counts.
        ${report.defects.length === 0 && 'No single defect stands out in these photos.'}
      </p>`,
    ...renderDefectPages(report),
  ];
}
