import {computeArea, getImageCorners, type Quadrilateral} from '../geometry';
import type {RasterImage} from '../image';
import {clamp, computeSigmoid} from '../math';
import {alignEdges} from './alignEdges';
import type {CardDetection} from './CardDetection';
import {createCardOutline} from './createCardOutline';
import {fitEdges} from './fitEdges';
import {type CardLocation, locateCard, locateCentralCard} from './locateCard';
import {CERTAIN_SCORE, selectEdges} from './selectEdges';

/** Unclear edges and an odd shape count against a card, but never enough to overrule a clear card face. */
const LOGIT_PER_SCORE = 0.4;
const MAX_LOGIT_PENALTY = 3;
/** A confidence of 0.95. */
const CERTAIN_LOGIT = 3;
/** One of three or more cards; a card's own picture is usually a larger part of it. */
const MAX_GROUP_MEMBER_AREA_FRACTION = 0.34;

interface Candidate {
  corners: Quadrilateral;
  logit: number;
  /** True when the face, the edges and the shape are all clearly a card's. */
  isCertain: boolean;
}

async function createCandidate(
  photo: RasterImage,
  location: CardLocation | null,
): Promise<Candidate | null> {
  if (location === null) {
    return null;
  }
  const {corners, score} = await selectEdges(
    photo,
    alignEdges(photo, location.corners),
  );
  const logit =
    location.cardLogit -
    clamp(LOGIT_PER_SCORE * (CERTAIN_SCORE - score), 0, MAX_LOGIT_PENALTY);
  return {
    corners,
    logit,
    isCertain: score >= CERTAIN_SCORE && logit >= CERTAIN_LOGIT,
  };
}

/** The locator merges adjacent cards into one rectangle, so a certain card in its middle takes precedence. */
function selectCandidate(
  outer: Candidate | null,
  central: Candidate | null,
): Candidate | null {
  if (outer === null || central === null) {
    return outer ?? central;
  }
  const isGroupMember =
    central.isCertain &&
    computeArea(central.corners) <
      MAX_GROUP_MEMBER_AREA_FRACTION * computeArea(outer.corners);
  return isGroupMember || outer.logit < Math.min(0, central.logit)
    ? central
    : outer;
}

/**
 * Finds the central, largest card in a photo. Returns null when nothing has a card's shape; another flat rectangle,
 * such as a sheet of paper, gives a detection with low confidence.
 */
export async function detectCard(
  photo: RasterImage,
): Promise<CardDetection | null> {
  const outer = await createCandidate(photo, await locateCard(photo));
  const central = await createCandidate(
    photo,
    await locateCentralCard(photo, outer?.corners ?? getImageCorners(photo)),
  );
  const candidate = selectCandidate(outer, central);
  return (
    candidate && {
      outline: createCardOutline(fitEdges(photo, candidate.corners), photo),
      confidence: computeSigmoid(candidate.logit),
    }
  );
}
