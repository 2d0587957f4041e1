import {DARK_COLORS, FIXED_COLORS, getGradeTone} from '../../../theme/colors';
import {LOGO} from '../../../theme/logo';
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
  const {size, cornerRadius, gradient, strokes} = LOGO;
  return html`<svg
    width="${sizePixels}"
    height="${sizePixels}"
    viewBox="0 0 ${size} ${size}"
    fill="none"
    stroke-linecap="round">
    <rect
      width="${size}"
      height="${size}"
      rx="${cornerRadius}"
      fill="${gradient[0]}" />
    ${strokes.map(({path, color, width}) => html`<path d="${path}" stroke="${color}" stroke-width="${width}" />`)}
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
