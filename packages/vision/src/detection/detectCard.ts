import {computeArea, getImageCorners, type Quadrilateral} from '../geometry';
import type {RasterImage} from '../image';
import {clamp, computeSigmoid} from '../math';
import {alignEdges} from './alignEdges';
import type {CardDetection} from './CardDetection';
import {createCardOutline} from './createCardOutline';
import {fitEdges} from './fitEdges';
import {getCenterCell, listRowCells} from './groupCells';
import {type CardLocation, locateCard, locateCardInRegion} from './locateCard';
import {CERTAIN_SCORE, selectEdges} from './selectEdges';

/** Unclear edges and an odd shape count against a card, but never enough to overrule a clear card face. */
const LOGIT_PER_SCORE = 0.4;
const MAX_LOGIT_PENALTY = 3;
/** A confidence of 0.95. */
const CERTAIN_LOGIT = 3;
const MAX_GROUP_MEMBER_AREA_FRACTION = 0.52;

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

/** The locator merges adjacent cards into one rectangle. Returns a certain card inside `outer`, if there is one. */
async function findGroupMember(
  photo: RasterImage,
  outer: Candidate,
): Promise<Candidate | null> {
  // A full binder page has clear edges and a card's shape, so even a certain rectangle is probed at its centre.
  const cells = [
    getCenterCell(outer.corners),
    ...(outer.isCertain ? [] : listRowCells(outer.corners, photo)),
  ];
  for (const cell of cells) {
    const member = await createCandidate(
      photo,
      await locateCardInRegion(photo, cell),
    );
    if (
      member?.isCertain &&
      computeArea(member.corners) <
        MAX_GROUP_MEMBER_AREA_FRACTION * computeArea(outer.corners)
    ) {
      return member;
    }
  }
  return null;
}

/**
 * Finds the central, largest card in a photo. Returns null when nothing has a card's shape; another flat rectangle,
 * such as a sheet of paper, gives a detection with low confidence.
 */
export async function detectCard(
  photo: RasterImage,
): Promise<CardDetection | null> {
  const outer = await createCandidate(photo, await locateCard(photo));
  const candidate =
    outer === null
      ? await createCandidate(
          photo,
          await locateCardInRegion(
            photo,
            getCenterCell(getImageCorners(photo)),
          ),
        )
      : ((await findGroupMember(photo, outer)) ?? outer);
  return (
    candidate && {
      outline: createCardOutline(fitEdges(photo, candidate.corners), photo),
      confidence: computeSigmoid(candidate.logit),
    }
  );
}
