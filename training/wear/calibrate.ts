import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {limitGradeRange, summarizeGrade} from '@mintgauge/core';
import {groupBy, range, round} from 'es-toolkit';
import {
  summarizeGradeOutcomes,
  type GradeOutcome,
} from '../../bench/accuracy/grades/gradeMetrics';
import {printTable} from '../../bench/support/printTable';
import {decodePhoto} from '../../packages/vision/src/image';
import {resolveModelPath} from '../../packages/vision/src/inference/onnxRuntime';
import {scoreWear, type SideWear} from '../../packages/vision/src/wear';
import {summarizeWearMaps} from '../../packages/vision/src/wear/measureWear';
import type {WearCalibration} from '../../packages/vision/src/wear/WearCalibration';
import {runWearModel} from '../../packages/vision/src/wear/wearModel';
import {fitCalibration, type MeasuredCard} from './fitCalibration';
import {
  FOLD_COUNT,
  OUTPUT_DIRECTORY,
  readTrainingCards,
  type TrainingCard,
} from './trainingCards';

/** Measures a card with the networks that were trained without it. Returns null for a card that was not found. */
async function measureOutOfFold({
  grade,
  sides,
  foldIndex,
  centeringPercentages,
}: TrainingCard): Promise<MeasuredCard | null> {
  const measuredSides: SideWear[] = [];
  for (const {imagePath, capture} of sides) {
    const image = await decodePhoto(
      await readFile(join(OUTPUT_DIRECTORY, imagePath)),
    );
    const maps = await runWearModel(
      image,
      join(OUTPUT_DIRECTORY, `fold-${foldIndex}.onnx`),
    );
    measuredSides.push(summarizeWearMaps(maps, capture));
  }
  return (
    centeringPercentages && {grade, sides: measuredSides, centeringPercentages}
  );
}

function gradeCard(
  {grade, sides, centeringPercentages}: MeasuredCard,
  calibration: WearCalibration,
): GradeOutcome {
  const {scores, wearGradeRange} = scoreWear(
    sides[0],
    sides[1] ?? null,
    calibration,
  );
  return {
    expectedGrade: grade,
    grade: summarizeGrade({...scores, centeringPercentages}).overall,
    range: limitGradeRange(wearGradeRange, centeringPercentages),
  };
}

async function writeCalibration(calibration: WearCalibration): Promise<void> {
  const json = JSON.stringify(
    calibration,
    (_key, value) => (typeof value === 'number' ? round(value, 3) : value),
    2,
  );
  await writeFile(resolveModelPath('wear-calibration.json'), `${json}\n`);
}

const cards: (TrainingCard & {measured: MeasuredCard | null})[] = [];
for (const card of await readTrainingCards()) {
  cards.push({...card, measured: await measureOutOfFold(card)});
}
const foldCalibrations = range(FOLD_COUNT).map(foldIndex =>
  fitCalibration(
    cards
      .filter(card => card.foldIndex !== foldIndex)
      .flatMap(card => card.measured ?? []),
  ),
);
printTable(
  'Overall grade and PSA range, cross-validated by card',
  Object.entries(groupBy(cards, card => card.setName)).map(
    ([set, setCards]) => ({
      set,
      ...summarizeGradeOutcomes(
        setCards.map(({measured, grade, foldIndex}) =>
          measured === null
            ? {expectedGrade: grade, grade: null}
            : gradeCard(measured, foldCalibrations[foldIndex]),
        ),
      ),
    }),
  ),
);
await writeCalibration(
  fitCalibration(cards.flatMap(card => card.measured ?? [])),
);
