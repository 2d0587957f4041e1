import {
  type Card,
  getGradeName,
  getLowestCornerScore,
  type GradeReport,
  MESSAGES,
  type PriceSnapshot,
} from '@mintgauge/core';
import type {ReportDocument} from '../../../services/export/ReportExporter';
import {getGradeTone, LIGHT_COLORS} from '../../../theme/colors';
import {
  formatCount,
  formatDate,
  formatGradeRange,
  formatLayoutPercentage,
  formatMoney,
  formatPrinting,
} from '../../../utils/formatters';
import {CARD_SIDES, SIDE_LABELS} from '../../../utils/sides';
import {listIdentityFields} from '../../identification/listIdentityFields';
import {isSamplePrice} from '../../pricing/priceText';
import {MAX_GRADE} from '../../report/reportConstants';
import {html, type Html, type HtmlContent} from './html';
import {OWNER_ADJUSTED_NOTICE, renderGauge, renderLogo} from './reportMarks';

/** A longer name takes more than two lines at the full heading size. */
const MAX_LARGE_NAME_LENGTH = 44;

function renderVerdict(report: GradeReport): Html {
  return html`<div class="verdict">
      <div class="overline secondary">Estimated grade</div>
      <div class="score">${getGradeName(report.overall)}</div>
      <b>Likely PSA ${formatGradeRange(report.psaGradeRange)}</b>
    </div>
    ${renderGauge(report.overall)}`;
}

function renderMasthead({card, report, createdAt}: ReportDocument): Html {
  const subtitle = report
    ? `Condition report · ${formatDate(report.createdAt)}`
    : `Card report · ${formatDate(createdAt)}`;
  return html`<div class="masthead">
    <div class="row">
      ${renderLogo(26)}
      <div class="wordmark fill">Mintgauge</div>
      <div class="secondary">${subtitle}</div>
    </div>
    <div class="row subject">
      <div class="fill">
        <h1
          class="${card.subjectName.length > MAX_LARGE_NAME_LENGTH && 'long'}">
          ${card.subjectName}
        </h1>
        <div class="printing secondary">${formatPrinting(card)}</div>
      </div>
      ${report && renderVerdict(report)}
    </div>
  </div>`;
}

/** The photos take the height that the page's text leaves. */
function renderPhotos({imageUris}: ReportDocument): HtmlContent {
  const photos = CARD_SIDES.filter(side => imageUris[side]).map(
    side => html`<img src="${imageUris[side]}" alt="${SIDE_LABELS[side]}" />`,
  );
  return (
    photos.length > 0 &&
    html`<div class="photos"><div class="row">${photos}</div></div>`
  );
}

function renderSubScore(label: string, score: number | null): Html {
  if (score === null) {
    return html`<div>${label}<br /><b>${MESSAGES.notMeasurable}</b></div>`;
  }
  const width = formatLayoutPercentage(score / MAX_GRADE);
  return html`<div>
    <div class="row">
      <div class="fill">${label}</div>
      <div class="score">${score}</div>
    </div>
    <div class="meter">
      <div
        style="width: ${width}; background: ${LIGHT_COLORS[getGradeTone(score)]}"></div>
    </div>
  </div>`;
}

function renderCondition(report: GradeReport): Html {
  return html`<h2>Condition</h2>
    <div class="columns">
      ${renderSubScore('Centering', report.centeringScore)}
      ${renderSubScore('Corners', getLowestCornerScore(report))}
      ${renderSubScore('Edges', report.edges)}
      ${renderSubScore('Surface', report.surface)}
    </div>
    <p class="spaced">${report.explanation}</p>
    ${report.isOwnerAdjusted && OWNER_ADJUSTED_NOTICE}`;
}

function renderIdentity(card: Card): Html {
  const fields = listIdentityFields(card)
    .filter(({value}) => value)
    .map(
      ({label, value}) =>
        html`<div>
          <div class="caption">${label}</div>
          <b>${value}</b>
        </div>`,
    );
  return html`<div class="grid identity">${fields}</div>`;
}

function renderPrice(price: PriceSnapshot): Html {
  const [median, low, high] = [price.median, price.low, price.high].map(
    amount => formatMoney(amount, price.currency),
  );
  const isSample = isSamplePrice({...price, status: 'ok', comparables: []});
  const listings = formatCount(
    price.sampleCount,
    isSample ? 'sample listing' : 'eBay listing',
  );
  return html`<div class="figure">${median}</div>
    <b>Range ${low} – ${high}</b>
    <p class="caption">
      Median asking price of ${listings} on ${formatDate(price.takenAt)}. Cards
      can sell for less.
    </p>
    ${isSample && html`<p class="warning"><b>Sample data</b>, not real prices</p>`}`;
}

/** The first page: the card, its grade and its value. For an ungraded card it is the only page. */
export function renderSummaryPage(document: ReportDocument): Html {
  const {card, report, price} = document;
  const disclaimer = report
    ? html`This grade is an estimate from the owner's photos, not a professional
        grade or a check that the card is genuine.<br />Report ${report.id},
        model ${report.modelVersion}`
    : 'Mintgauge has not graded this card or checked that it is genuine. Any value shown is an estimate.';
  return html`${renderMasthead(document)} ${renderPhotos(document)}
    ${report && renderCondition(report)}
    <div class="columns">
      <div style="flex: 2">
        <h2>Card</h2>
        ${renderIdentity(card)}
      </div>
      <div>
        <h2>Estimated value</h2>
        ${price ? renderPrice(price) : 'No market value yet'}
      </div>
    </div>
    <p class="caption disclaimer">${disclaimer}</p>`;
}
