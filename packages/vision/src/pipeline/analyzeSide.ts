import {
  type AnalysisKind,
  type AnalysisRefusal,
  type CardSide,
  type CenteringLines,
  MIN_CARD_CONFIDENCE,
  type SideGeometry,
} from '@mintgauge/core';
import {measureCentering} from '../centering';
import {detectCard, type LocatedSide} from '../detection';
import {rotateOutline} from '../geometry';
import {readCardSide, type SideReading} from '../identity';
import {type CardImage, type CardOutline, decodePhoto} from '../image';
import {
  computePhotoFingerprint,
  findRejectionReason,
  type PhotoFingerprint,
} from '../quality';
import {measureWear, type SideWear} from '../wear';
import {
  createReportImage,
  encodeReportImage,
  encodeThumbnail,
} from './reportImage';
import {MIN_READABLE_CONFIDENCE, weighCardText} from './weighCardText';

export interface SideRequest {
  kind: AnalysisKind;
  side: CardSide;
  /** The encoded photo file. */
  photoBytes: Uint8Array;
}

export interface SideCondition {
  /** Naming the back's corners needs both sides. */
  geometry: Omit<SideGeometry, 'cornerNames'>;
  wear: SideWear;
  fingerprint: PhotoFingerprint;
}

export interface AnalyzedSide {
  status: 'ok';
  cardConfidence: number;
  reading: SideReading;
  /** Null for kind "identify". */
  condition: SideCondition | null;
  imageJpeg: Uint8Array;
  thumbnailJpeg: Uint8Array;
}

export type SideResult = AnalyzedSide | AnalysisRefusal;

/** Turns a side upright by its text. A portrait back with sideways text stays portrait, as graders state its centering. */
function orientOutline(
  outline: CardOutline,
  side: CardSide,
  {quarterTurns}: SideReading,
): CardOutline {
  const isSidewaysBack =
    side === 'back' &&
    outline.heightMm > outline.widthMm &&
    quarterTurns % 2 === 1;
  return isSidewaysBack ? outline : rotateOutline(outline, quarterTurns);
}

function describeGeometry(
  {width, height, marginPixels}: CardImage,
  centeringLines: CenteringLines,
): SideCondition['geometry'] {
  return {
    imageWidthPixels: width,
    imageHeightPixels: height,
    cardBounds: {
      x: marginPixels / width,
      y: marginPixels / height,
      width: 1 - (2 * marginPixels) / width,
      height: 1 - (2 * marginPixels) / height,
    },
    centeringLines,
  };
}

async function measureCondition(
  locatedSide: LocatedSide,
): Promise<SideCondition> {
  return {
    geometry: describeGeometry(
      locatedSide.cardImage,
      await measureCentering(locatedSide),
    ),
    wear: await measureWear(locatedSide),
    fingerprint: computePhotoFingerprint(locatedSide),
  };
}

/** Analyzes one photo. The sides of a card are independent, so they can run on separate workers. */
export async function analyzeSide({
  kind,
  side,
  photoBytes,
}: SideRequest): Promise<SideResult> {
  const photo = await decodePhoto(photoBytes);
  const detection = await detectCard(photo);
  // A back with only text on it resembles paper, so the front alone decides whether this is a trading card.
  if (
    detection === null ||
    (side === 'front' && detection.confidence < MIN_READABLE_CONFIDENCE)
  ) {
    return {status: 'no_card'};
  }
  const reading = await readCardSide(photo, detection, side);
  const cardImage = createReportImage(
    photo,
    orientOutline(detection.outline, side, reading),
    kind,
  );
  const locatedSide: LocatedSide = {side, photo, detection, cardImage};
  const reason = kind === 'grade' ? findRejectionReason(locatedSide) : null;
  if (reason !== null) {
    return side === 'front' && detection.confidence < MIN_CARD_CONFIDENCE
      ? {status: 'no_card'}
      : {status: 'image_rejected', side, reason};
  }
  const cardConfidence =
    side === 'front'
      ? weighCardText(detection.confidence, reading)
      : detection.confidence;
  if (side === 'front' && cardConfidence < MIN_CARD_CONFIDENCE) {
    return {status: 'no_card'};
  }
  // sharp encodes on its own threads while this thread measures.
  const [imageJpeg, thumbnailJpeg, condition] = await Promise.all([
    encodeReportImage(cardImage),
    encodeThumbnail(cardImage),
    kind === 'grade' ? measureCondition(locatedSide) : null,
  ]);
  return {
    status: 'ok',
    cardConfidence,
    reading,
    condition,
    imageJpeg,
    thumbnailJpeg,
  };
}
