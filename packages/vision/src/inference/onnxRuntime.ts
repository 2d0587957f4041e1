import {fileURLToPath} from 'node:url';
import type {InferenceSession} from 'onnxruntime-node';

// ONNX Runtime reads this variable when its native library loads, so the import must follow the assignment.
process.env.ORT_DISABLE_TELEMETRY = '1';
const onnxRuntime = await import('onnxruntime-node');

/** A dense float32 tensor in row-major order. */
export interface FloatTensor {
  data: Float32Array;
  dims: readonly number[];
}

const sessionsByPath = new Map<string, Promise<InferenceSession>>();

/** Returns the absolute path of a file in this package's models/ directory. */
export function resolveModelPath(fileName: string): string {
  return fileURLToPath(new URL(`../../models/${fileName}`, import.meta.url));
}

/** Loads a model once per process. It runs on one thread, since each core has its own worker. */
export function loadModel(modelPath: string): Promise<InferenceSession> {
  let session = sessionsByPath.get(modelPath);
  if (session === undefined) {
    session = onnxRuntime.InferenceSession.create(modelPath, {
      intraOpNumThreads: 1,
      interOpNumThreads: 1,
      logSeverityLevel: 3,
    });
    sessionsByPath.set(modelPath, session);
  }
  return session;
}

/** Runs a single-input model, loading it on first use, and returns its outputs in declaration order. */
export async function runModel(
  modelPath: string,
  input: FloatTensor,
): Promise<FloatTensor[]> {
  const session = await loadModel(modelPath);
  const outputs = await session.run({
    [session.inputNames[0]]: new onnxRuntime.Tensor(
      'float32',
      input.data,
      input.dims,
    ),
  });
  return session.outputNames.map(name => ({
    data: outputs[name].data as Float32Array,
    dims: outputs[name].dims,
  }));
}
