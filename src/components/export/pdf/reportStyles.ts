import {FIXED_COLORS, LIGHT_COLORS as COLORS} from '../../../theme/colors';
import {html} from './html';

/**
 * A Letter page is 816 by 1056 CSS pixels in Chromium and 765 by 990 in WebKit, which prints at another scale. So widths
 * are fluid, and each `.page` holds less than the smaller height. The rules stay within what old Android web views and
 * html2canvas support: no grid, flex gap, aspect-ratio or object-fit.
 */
export const REPORT_STYLES = html`<style>
  @page {
    size: letter;
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    font:
      13px/18px Inter,
      -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    color: ${COLORS.onSurface};
    background: ${COLORS.surface};
    overflow-wrap: break-word;
    -webkit-text-size-adjust: none;
  }
  h1 {
    font-size: 28px;
    line-height: 34px;
  }
  h1.long {
    font-size: 18px;
    line-height: 23px;
  }
  h2 {
    margin: 20px 0 10px;
    padding-bottom: 5px;
    border-bottom: 1px solid ${COLORS.outlineVariant};
    color: ${COLORS.onSurfaceVariant};
  }
  h2,
  .overline {
    font-size: 11px;
    font-weight: 700;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }
  b {
    font-weight: 700;
  }
  .page {
    padding: 0 44px;
  }
  .page + .page {
    page-break-before: always;
  }
  .row {
    display: flex;
    align-items: center;
  }
  .columns {
    display: flex;
    margin: 0 -10px;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
    margin: 0 10px;
  }
  .grid {
    display: flex;
    flex-wrap: wrap;
    margin: 0 -10px;
  }
  .grid > * {
    width: 50%;
    padding: 0 10px 8px;
    page-break-inside: avoid;
  }
  .identity > * {
    width: 33.3%;
  }
  .fill {
    flex: 1;
    min-width: 0;
  }
  .caption {
    font-size: 11px;
    line-height: 15px;
    color: ${COLORS.onSurfaceVariant};
  }
  .centered {
    text-align: center;
  }
  .spaced {
    margin-top: 10px;
  }
  .figure {
    font-size: 28px;
    line-height: 34px;
    font-weight: 800;
  }
  .score {
    font-size: 18px;
    line-height: 24px;
    font-weight: 800;
  }

  .masthead {
    margin: 0 -44px;
    padding: 34px 44px 20px;
    color: ${FIXED_COLORS.onDark};
    background: linear-gradient(${FIXED_COLORS.headerGradient.join(', ')});
  }
  .masthead .subject {
    margin-top: 14px;
    min-height: 80px;
  }
  .masthead .secondary {
    color: ${FIXED_COLORS.onDarkSecondary};
  }
  .wordmark {
    margin-left: 8px;
    font-size: 17px;
    font-weight: 800;
  }
  .printing {
    margin-top: 4px;
    font-size: 15px;
    line-height: 20px;
  }
  .verdict {
    margin: 0 16px 0 24px;
    text-align: right;
    white-space: nowrap;
  }
  .verdict .score {
    margin: 2px 0;
  }
  .verdict b {
    color: ${FIXED_COLORS.mint};
  }
  .gauge {
    position: relative;
    text-align: center;
  }
  .gauge svg {
    display: block;
  }
  .gauge div {
    position: absolute;
    left: 0;
    right: 0;
  }
  .gauge .grade {
    top: 34px;
    font-size: 40px;
    line-height: 48px;
    font-weight: 800;
  }
  .gauge .secondary {
    bottom: 8px;
    font-size: 12px;
  }
  .running-head {
    padding-top: 34px;
  }
  .running-head .fill {
    margin: 0 16px 0 8px;
    overflow: hidden;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
  .disclaimer {
    margin-top: 12px;
    padding-top: 8px;
    border-top: 1px solid ${COLORS.outlineVariant};
  }

  .meter {
    height: 6px;
    margin-top: 4px;
    border-radius: 3px;
    background: ${COLORS.surfaceVariant};
  }
  .meter div {
    height: 6px;
    border-radius: 3px;
  }
  .warning {
    margin: 10px 0;
    padding: 7px 12px;
    border-radius: 8px;
    background: ${COLORS.warningContainer};
  }
  .warning b {
    color: ${COLORS.warning};
  }
  .swatch {
    width: 16px;
    height: 3px;
    margin: 0 6px 0 16px;
  }

  .summary {
    display: flex;
    flex-direction: column;
    min-height: 960px;
  }
  .photos {
    position: relative;
    flex: 1;
    min-height: 180px;
    max-height: 460px;
    margin-top: 20px;
    border-radius: 12px;
    background: ${COLORS.background};
  }
  .photos .row {
    position: absolute;
    top: 14px;
    right: 0;
    bottom: 14px;
    left: 0;
    justify-content: center;
  }
  .photos img {
    max-width: 45%;
    max-height: 100%;
    margin: 0 10px;
    border-radius: 6px;
  }
  .frame {
    position: relative;
    flex: none;
    margin: 0 auto;
    overflow: hidden;
    border-radius: 6px;
  }
  .frame > div {
    position: absolute;
  }
  .photo {
    background-size: 100% 100%;
  }
  .corners {
    justify-content: space-between;
    margin-bottom: 6px;
  }
  .corners .frame {
    margin: 0;
  }
  .corners > .caption {
    width: 32px;
  }
  .defects {
    margin-top: 20px;
  }
  .defect-box {
    border: 1.5px solid ${FIXED_COLORS.defectMarker};
    border-radius: 4px;
  }
  .defect-number {
    flex: none;
    width: 18px;
    height: 18px;
    border-radius: 9px;
    font-size: 10px;
    font-weight: 700;
    text-align: center;
    color: ${FIXED_COLORS.photoBackground};
    background: ${FIXED_COLORS.defectMarker};
  }
  .defect .defect-number {
    margin: 0 8px 0 12px;
  }
</style>`;
