import {DARK_COLORS, FIXED_COLORS, getGradeTone} from '../../../theme/colors';
import {
  GAUGE_ARC,
  MAX_GRADE,
  OWNER_ADJUSTED_LABEL,
} from '../../report/reportConstants';
import {html, type Html} from './html';

export const OWNER_ADJUSTED_NOTICE = html`<p class="warning">
  <b>${OWNER_ADJUSTED_LABEL}.</b> The centering lines were placed by hand, and
  the grade follows them.
</p>`;

/** The mark that `Logo` draws on screen. */
export function renderLogo(sizePixels: number): Html {
  const {scanGradient, onDark, mint} = FIXED_COLORS;
  return html`<svg
    width="${sizePixels}"
    height="${sizePixels}"
    viewBox="0 0 96 96"
    fill="none"
    stroke-width="4.5"
    stroke-linecap="round">
    <rect width="96" height="96" rx="22" fill="${scanGradient[0]}" />
    <rect x="24" y="15" width="48" height="66" rx="7" stroke="${onDark}" />
    <path d="M35.9 52 A14 14 0 1 1 60.1 52" stroke="${mint}" />
    <path d="M48 46 L54.5 40.5 M38 67 H58" stroke="${onDark}" />
    <circle cx="48" cy="46" r="3.75" fill="${onDark}" />
  </svg>`;
}

export function renderGauge(grade: number): Html {
  const {size, strokeWidth, length, path} = GAUGE_ARC;
  return html`<div class="gauge">
    <svg
      width="${size}"
      height="${size}"
      fill="none"
      stroke-width="${strokeWidth}"
      stroke-linecap="round">
      <path d="${path}" stroke="${FIXED_COLORS.controlOnDark}" />
      <path
        d="${path}"
        stroke="${DARK_COLORS[getGradeTone(grade)]}"
        stroke-dasharray="${(length * grade) / MAX_GRADE} ${length}" />
    </svg>
    <div class="grade">${grade}</div>
    <div class="secondary">of ${MAX_GRADE}</div>
  </div>`;
}
