import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {
  computeCenteringPercentages,
  type CardSide,
  type CenteringLines,
} from '@mintgauge/core';
import type {CardLabels} from '../../bench/accuracy/EvaluatedCard';
import {measureCentering} from '../../packages/vision/src/centering';
import {detectCard} from '../../packages/vision/src/detection';
import {
  createSharpPipeline,
  decodePhoto,
} from '../../packages/vision/src/image';
import {createReportImage} from '../../packages/vision/src/pipeline/reportImage';
import {describeCapture} from '../../packages/vision/src/wear/measureWear';
import {createModelImage} from '../../packages/vision/src/wear/wearModel';
import {readManifest} from '../../server/src/cli/readManifest';
import {
  CARDS_PATH,
  FOLD_COUNT,
  OUTPUT_DIRECTORY,
  type TrainingCard,
  type TrainingSide,
} from './trainingCards';

const GRADED_SET_NAMES = ['pokemon-grades', 'tag-scans', 'baseball-fronts'];

/** Writes the model's input for one photo. The side stays as it lies, since wear does not depend on orientation. */
async function exportSide(
  photoPath: string,
  side: CardSide,
  imagePath: string,
): Promise<(TrainingSide & {centeringLines: CenteringLines}) | null> {
  const photo = await decodePhoto(await readFile(photoPath));
  const detection = await detectCard(photo);
  if (detection === null) {
    return null;
  }
  const cardImage = createReportImage(photo, detection.outline, 'grade');
  const locatedSide = {side, photo, detection, cardImage};
  await createSharpPipeline(createModelImage(cardImage))
    .png({compressionLevel: 0})
    .toFile(join(OUTPUT_DIRECTORY, imagePath));
  return {
    imagePath,
    capture: describeCapture(locatedSide),
    centeringLines: await measureCentering(locatedSide),
  };
}

async function exportSet(
  dataDirectory: string,
  setName: string,
): Promise<TrainingCard[]> {
  await mkdir(join(OUTPUT_DIRECTORY, setName), {recursive: true});
  const rows: CardLabels[] = await readManifest(
    join(dataDirectory, setName, 'manifest.jsonl'),
  );
  // Assigning folds in order of grade stratifies them.
  const gradedRows = rows
    .flatMap(row =>
      row.overallGrade === undefined ? [] : {...row, grade: row.overallGrade},
    )
    .sort((first, second) => first.grade - second.grade);
  const cards: TrainingCard[] = [];
  for (const {id, grade, cardFamily, frontPath, backPath} of gradedRows) {
    const front = await exportSide(
      frontPath,
      'front',
      `${setName}/${id}-front.png`,
    );
    const back =
      backPath === null
        ? undefined
        : await exportSide(backPath, 'back', `${setName}/${id}-back.png`);
    const isFound = front !== null && back !== null;
    cards.push({
      id,
      setName,
      cardFamily,
      grade,
      foldIndex: cards.length % FOLD_COUNT,
      sides: isFound ? [front, back].filter(side => side !== undefined) : [],
      centeringPercentages: isFound
        ? computeCenteringPercentages(
            front.centeringLines,
            back?.centeringLines ?? null,
          )
        : null,
    });
  }
  return cards;
}

const [dataDirectory] = process.argv.slice(2);
if (dataDirectory === undefined) {
  console.error('Usage: npx tsx training/wear/exportCards.ts DATA_DIRECTORY');
  process.exit(1);
}
const trainingCards: TrainingCard[] = [];
for (const setName of GRADED_SET_NAMES) {
  trainingCards.push(...(await exportSet(dataDirectory, setName)));
}
await writeFile(CARDS_PATH, JSON.stringify(trainingCards));
console.log(`Exported ${trainingCards.length} cards to ${OUTPUT_DIRECTORY}`);
