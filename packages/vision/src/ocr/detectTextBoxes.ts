import {runModel} from '../inference/onnxRuntime';
import {extractTextBoxes} from './extractTextBoxes';
import {mergeTextBoxes} from './mergeTextBoxes';
import {buildDetectionModel} from './ocrModels';
import type {TextBox} from './TextBox';
import {createInputTensor, sampleTextBox, type TextPlane} from './TextPlane';

export interface DetectionOptions {
  /** The detector needs about 10 pixels per capital. Time grows with the square of this. */
  pixelsPerUnit: number;
  /** A gain of 2 finds fainter print, but breaks up more lines. */
  contrastGain?: number;
}

// The detector halves its input five times.
const INPUT_SIZE_STEP = 32;

function roundInputSize(pixelCount: number): number {
  return (
    Math.max(1, Math.round(pixelCount / INPUT_SIZE_STEP)) * INPUT_SIZE_STEP
  );
}

/** Finds the text lines in `region` and returns them in plane coordinates. */
export async function detectTextBoxes(
  plane: TextPlane,
  region: TextBox,
  {pixelsPerUnit, contrastGain = 1}: DetectionOptions,
): Promise<TextBox[]> {
  const width = roundInputSize(region.length * pixelsPerUnit);
  const height = roundInputSize(region.thickness * pixelsPerUnit);
  const [{data}] = await runModel(
    buildDetectionModel,
    createInputTensor(
      sampleTextBox(plane, region, {width, height}),
      contrastGain,
    ),
  );
  const scaleX = region.length / width;
  const scaleY = region.thickness / height;
  const regionCosine = Math.cos(region.angleRadians);
  const regionSine = Math.sin(region.angleRadians);
  return mergeTextBoxes(extractTextBoxes({data, width, height})).map(box => {
    const along = (box.centerX - width / 2) * scaleX;
    const across = (box.centerY - height / 2) * scaleY;
    const directionX = Math.cos(box.angleRadians) * scaleX;
    const directionY = Math.sin(box.angleRadians) * scaleY;
    const lengthScale = Math.hypot(directionX, directionY);
    return {
      centerX: region.centerX + along * regionCosine - across * regionSine,
      centerY: region.centerY + along * regionSine + across * regionCosine,
      length: box.length * lengthScale,
      thickness: (box.thickness * scaleX * scaleY) / lengthScale,
      angleRadians: region.angleRadians + Math.atan2(directionY, directionX),
    };
  });
}
