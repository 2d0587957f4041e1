import type {CardSide} from '@mintgauge/core';
import type {CardDetection} from '../detection';
import type {RasterImage} from '../image';
import {classifyCard} from './classifyCard';
import {findPokemonBackTurns} from './reading/findPokemonBackTurns';
import {findUprightReader} from './reading/findUprightReader';
import {inspectMagicFrame} from './reading/inspectMagicFrame';
import {readBack} from './reading/readBack';
import {readFront} from './reading/readFront';
import {readSlabLabel} from './reading/readSlabLabel';
import {SideReader} from './reading/SideReader';
import type {SideReading} from './SideReading';

function createReading({
  outline,
  lines,
  quarterTurns,
}: SideReader): SideReading {
  return {
    quarterTurns,
    widthMm: outline.widthMm,
    heightMm: outline.heightMm,
    lines: [...lines].sort(
      (first, second) => second.confidence - first.confidence,
    ),
    labelLines: [],
    isPokemonBack: false,
    magicFrame: null,
  };
}

/** Finds the upright direction of one side of a card and reads the text that can identify it. */
export async function readCardSide(
  photo: RasterImage,
  {outline}: CardDetection,
  side: CardSide,
): Promise<SideReading> {
  const initialReader = new SideReader(photo, outline);
  const pokemonBackTurns =
    side === 'back' ? findPokemonBackTurns(initialReader) : null;
  if (pokemonBackTurns !== null) {
    return {
      ...createReading(initialReader.createRotatedReader(pokemonBackTurns)),
      isPokemonBack: true,
    };
  }
  const reader = await findUprightReader(initialReader, side);
  if (side === 'back') {
    await readBack(reader);
    return createReading(reader);
  }
  await readFront(reader);
  return {
    ...createReading(reader),
    labelLines: await readSlabLabel(photo, outline),
    magicFrame:
      classifyCard(reader.lines).category === 'mtg'
        ? inspectMagicFrame(reader)
        : null,
  };
}
