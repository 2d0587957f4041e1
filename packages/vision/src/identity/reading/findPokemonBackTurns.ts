import type {QuarterTurns} from '../../geometry';
import type {RasterImage} from '../../image';
import {type SideReader, WHOLE_CARD, type Zone} from './SideReader';

const THUMBNAIL_SIZE = {width: 50, height: 70};
const LOGO_ZONES: Zone[] = [
  {left: 0.15, top: 0.14, right: 0.85, bottom: 0.27},
  {left: 0.15, top: 0.73, right: 0.85, bottom: 0.86},
];
const BORDER_ZONES: Zone[] = [
  {left: 0.1, top: 0.01, right: 0.9, bottom: 0.08},
  {left: 0.1, top: 0.92, right: 0.9, bottom: 0.99},
];
const UPPER_BALL_ZONE: Zone = {
  left: 0.34,
  top: 0.36,
  right: 0.66,
  bottom: 0.47,
};
const LOWER_BALL_ZONE: Zone = {
  left: 0.34,
  top: 0.53,
  right: 0.66,
  bottom: 0.64,
};
// Differences between zones, in shares of the channel sum, so that a colour cast cancels.
const MIN_LOGO_YELLOWNESS = 0.12;
const MIN_BALL_REDNESS = 0.06;
// The navy border looks slightly warm under a tungsten lamp.
const MAX_BORDER_YELLOWNESS = 0.08;

function measureChroma(
  {data, width, height}: RasterImage,
  zone: Zone,
): {redness: number; yellowness: number} {
  let [red, green, blue] = [1, 1, 1];
  for (
    let row = Math.round(zone.top * height);
    row < zone.bottom * height;
    row++
  ) {
    for (
      let column = Math.round(zone.left * width);
      column < zone.right * width;
      column++
    ) {
      const offset = 3 * (row * width + column);
      red += data[offset];
      green += data[offset + 1];
      blue += data[offset + 2];
    }
  }
  const total = red + green + blue;
  return {redness: (red - green) / total, yellowness: (red - blue) / total};
}

/**
 * The Pokémon back prints its yellow logo both ways up, so its text cannot orient it. Returns the rotation that puts the
 * red half of its Poké Ball on top, or null for any other back.
 */
export function findPokemonBackTurns(reader: SideReader): QuarterTurns | null {
  const [portraitTurns, oppositeTurns]: QuarterTurns[] =
    reader.outline.heightMm > reader.outline.widthMm ? [0, 2] : [1, 3];
  const thumbnail = reader
    .createRotatedReader(portraitTurns)
    .sampleZone(WHOLE_CARD, THUMBNAIL_SIZE);
  const hasLogosOnBlue = LOGO_ZONES.every((logoZone, index) => {
    const borderYellowness = measureChroma(
      thumbnail,
      BORDER_ZONES[index],
    ).yellowness;
    return (
      borderYellowness < MAX_BORDER_YELLOWNESS &&
      measureChroma(thumbnail, logoZone).yellowness - borderYellowness >
        MIN_LOGO_YELLOWNESS
    );
  });
  const upperRedness =
    measureChroma(thumbnail, UPPER_BALL_ZONE).redness -
    measureChroma(thumbnail, LOWER_BALL_ZONE).redness;
  if (!hasLogosOnBlue || Math.abs(upperRedness) < MIN_BALL_REDNESS) {
    return null;
  }
  return upperRedness > 0 ? portraitTurns : oppositeTurns;
}
