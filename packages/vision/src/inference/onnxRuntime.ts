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

/** A model's path, or a function that builds its bytes. */
export type ModelSource = string | (() => Promise<Uint8Array>);

/** One thread, since each core has its own worker. */
const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  logSeverityLevel: 3,
};

const sessionsBySource = new Map<ModelSource, Promise<InferenceSession>>();

/** Returns the absolute path of a file in this package's models/ directory. */
export function resolveModelPath(fileName: string): string {
  return fileURLToPath(new URL(`../../models/${fileName}`, import.meta.url));
}

async function createSession(model: ModelSource): Promise<InferenceSession> {
  return typeof model === 'string'
    ? onnxRuntime.InferenceSession.create(model, SESSION_OPTIONS)
    : onnxRuntime.InferenceSession.create(await model(), SESSION_OPTIONS);
}

/** Loads a model once per process. */
export function loadModel(model: ModelSource): Promise<InferenceSession> {
  const session = sessionsBySource.get(model) ?? createSession(model);
  sessionsBySource.set(model, session);
  return session;
}

/** Runs a single-input model, loading it on first use, and returns its outputs in declaration order. */
export async function runModel(
  model: ModelSource,
  input: FloatTensor,
): Promise<FloatTensor[]> {
  const session = await loadModel(model);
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
