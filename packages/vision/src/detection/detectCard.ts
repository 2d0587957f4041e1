import type {RasterImage} from '../image';
import {clamp, computeSigmoid} from '../math';
import {alignEdges} from './alignEdges';
import type {CardDetection} from './CardDetection';
import {createCardOutline} from './createCardOutline';
import {fitEdges} from './fitEdges';
import {locateCard} from './locateCard';
import {CERTAIN_SCORE, selectEdges} from './selectEdges';

/** Unclear edges and an odd shape count against a card, but never enough to overrule a clear card face. */
const LOGIT_PER_SCORE = 0.4;
const MAX_LOGIT_PENALTY = 3;

/**
 * Finds the central, largest card in a photo. Returns null when nothing has a card's shape; another flat rectangle,
 * such as a sheet of paper, gives a detection with low confidence.
 */
export async function detectCard(
  photo: RasterImage,
): Promise<CardDetection | null> {
  const location = await locateCard(photo);
  if (location === null) {
    return null;
  }
  const {corners, score} = await selectEdges(
    photo,
    alignEdges(photo, location.corners),
  );
  const logitPenalty = clamp(
    LOGIT_PER_SCORE * (CERTAIN_SCORE - score),
    0,
    MAX_LOGIT_PENALTY,
  );
  return {
    outline: createCardOutline(fitEdges(photo, corners), photo),
    confidence: computeSigmoid(location.cardLogit - logitPenalty),
    holder: location.holder,
  };
}
