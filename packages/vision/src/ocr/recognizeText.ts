import {CHANNEL_COUNT} from '../image';
import {runModel} from '../inference/onnxRuntime';
import {clamp, computeMean, computeStandardDeviation} from '../math';
import {decodeCharacters, type RecognizedText} from './decodeCharacters';
import {ALPHABET, buildRecognitionModel} from './ocrModels';
import type {TextBox} from './TextBox';
import {createInputTensor, sampleTextBox, type TextPlane} from './TextPlane';

export interface RecognitionOptions {
  /** The model was trained on both heights. Time is proportional to height × width. */
  inputHeight: 32 | 48;
  /** Horizontal magnification relative to the vertical one. Condensed print needs more than 1. */
  stretch: number;
}

const TIME_STEP_WIDTH = 8;
const MIN_TIME_STEP_COUNT = 6;
const MAX_TIME_STEP_COUNT = 320;
// The standard deviation of well-lit print on the input scale of -1 to 1.
const TARGET_DEVIATION = 0.4;
const MAX_CONTRAST_GAIN = 5;

/** Amplifies faint print, such as foil lettering or a line in shadow. */
function stretchContrast(values: Float32Array): void {
  const planeSize = values.length / CHANNEL_COUNT;
  const planes = [0, 1, 2].map(index =>
    values.subarray(index * planeSize, (index + 1) * planeSize),
  );
  const deviation = Math.max(...planes.map(computeStandardDeviation));
  if (deviation >= TARGET_DEVIATION) {
    return;
  }
  const gain = Math.min(TARGET_DEVIATION / deviation, MAX_CONTRAST_GAIN);
  for (const plane of planes) {
    const mean = computeMean(plane);
    for (let index = 0; index < planeSize; index++) {
      plane[index] = clamp((plane[index] - mean) * gain, -1, 1);
    }
  }
}

function computeInputWidth(
  box: TextBox,
  {inputHeight, stretch}: RecognitionOptions,
): number {
  const width = (stretch * inputHeight * box.length) / box.thickness;
  return (
    TIME_STEP_WIDTH *
    clamp(
      Math.round(width / TIME_STEP_WIDTH),
      MIN_TIME_STEP_COUNT,
      MAX_TIME_STEP_COUNT,
    )
  );
}

/** Returns the size of the model's input for `box`, to which recognition time is proportional. */
export function countInputPixels(
  box: TextBox,
  options: RecognitionOptions,
): number {
  return computeInputWidth(box, options) * options.inputHeight;
}

/** Reads the single line of text in `box`. */
export async function recognizeText(
  plane: TextPlane,
  box: TextBox,
  options: RecognitionOptions,
): Promise<RecognizedText> {
  const image = sampleTextBox(plane, box, {
    width: computeInputWidth(box, options),
    height: options.inputHeight,
  });
  const input = createInputTensor(image);
  stretchContrast(input.data);
  const [{data}] = await runModel(buildRecognitionModel, input);
  return decodeCharacters(data, ALPHABET);
}
