import {CARD_ASPECT_RATIO} from '../theme/tokens';
import type {PixelSize} from './Photo';

/** The guide's share of the view. The rest is the margin that edge grading needs around the card. */
const GUIDE_FRACTION = 0.76;
const CARD_WIDTH_MM = 63.5;
/** The short side over the long side of a camera frame. */
const FRAME_ASPECT_RATIO = 3 / 4;
/** The short side of a 4:3 frame with the diagonal of 35 mm film, on which equivalent focal lengths are based. */
const EQUIVALENT_FRAME_SHORT_SIDE_MM = 26;
/** The widest common main camera. A longer lens moves the card farther away, which still focuses. */
const EQUIVALENT_FOCAL_LENGTH_MM = 24;

/** Returns the width of the card guide in a preview of `viewSize`. */
export function getGuideWidth({width, height}: PixelSize): number {
  return GUIDE_FRACTION * Math.min(width, height * CARD_ASPECT_RATIO);
}

/** Returns the zoom factor at which a card `distanceMm` away fills the guide of a preview that covers `viewSize`. */
export function computeGuideZoom(
  viewSize: PixelSize,
  {distanceMm, isLandscape}: {distanceMm: number; isLandscape: boolean},
): number {
  const {width, height} = viewSize;
  const frameShortSide = isLandscape
    ? Math.max(height, width * FRAME_ASPECT_RATIO)
    : Math.max(width, height * FRAME_ASPECT_RATIO);
  const sceneShortSideMm =
    (distanceMm * EQUIVALENT_FRAME_SHORT_SIDE_MM) / EQUIVALENT_FOCAL_LENGTH_MM;
  const unzoomedCardWidth = (frameShortSide * CARD_WIDTH_MM) / sceneShortSideMm;
  return Math.max(1, getGuideWidth(viewSize) / unzoomedCardWidth);
}
