import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import type {CenteringPercentages} from '@mintgauge/core';
import type {SideCapture} from '../../packages/vision/src/wear/SideWear';

export const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../output/wear', import.meta.url),
);
export const CARDS_PATH = join(OUTPUT_DIRECTORY, 'cards.json');
export const FOLD_COUNT = 3;

export interface TrainingSide {
  /** The model's input for this side, relative to OUTPUT_DIRECTORY. */
  imagePath: string;
  capture: SideCapture;
}

/** A professionally graded card. */
export interface TrainingCard {
  id: string;
  setName: string;
  cardFamily?: string;
  grade: number;
  /** The networks and calibration of this fold are fitted without the card. */
  foldIndex: number;
  /** The front, then the back if photographed. Empty when the card was not found. */
  sides: TrainingSide[];
  centeringPercentages: CenteringPercentages | null;
}

export async function readTrainingCards(): Promise<TrainingCard[]> {
  return JSON.parse(await readFile(CARDS_PATH, 'utf8'));
}
