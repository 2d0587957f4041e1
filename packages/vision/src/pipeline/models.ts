import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {loadModel, resolveModelPath} from '../inference/onnxRuntime';
import {loadOcrModels} from '../ocr';

/** Increment when a code change alters measurements; a changed model file alters the hash by itself. */
const PIPELINE_REVISION = 1;
const VERSION_HASH_LENGTH = 10;

let modelVersion: string | undefined;

function listModelPaths(): string[] {
  return readdirSync(resolveModelPath(''))
    .filter(fileName => /\.(onnx|json)$/.test(fileName))
    .sort()
    .map(resolveModelPath);
}

/** Returns the version stored with each report: the pipeline revision and a hash of the model files. */
export function getModelVersion(): string {
  if (modelVersion === undefined) {
    const hash = createHash('sha256');
    for (const modelPath of listModelPaths()) {
      hash.update(readFileSync(modelPath));
    }
    modelVersion = `${PIPELINE_REVISION}.${hash.digest('hex').slice(0, VERSION_HASH_LENGTH)}`;
  }
  return modelVersion;
}

/** Loads every network, so that the first card does not wait for one. */
export async function loadAllModels(): Promise<void> {
  const networkPaths = listModelPaths().filter(modelPath =>
    modelPath.endsWith('.onnx'),
  );
  await Promise.all([...networkPaths.map(loadModel), loadOcrModels()]);
}
