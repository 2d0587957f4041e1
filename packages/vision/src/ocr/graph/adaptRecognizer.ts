import {
  addWeights,
  ATTRIBUTE_TYPES,
  getWeights,
  type OnnxAttribute,
  type OnnxGraph,
} from './onnxModel';

function createIntsAttribute(name: string, intValues: number[]): OnnxAttribute {
  return {name, type: ATTRIBUTE_TYPES.ints, intValues};
}

/**
 * The recognizer's export fixes the input height at 48 through one 3 × 2 pooling node.
 * Averaging over all rows gives the same output at that height and admits others.
 */
export function allowVariableHeight(graph: OnnxGraph): void {
  const poolIndex = graph.nodes.findIndex(
    node => node.opType === 'AveragePool',
  );
  const pool = graph.nodes[poolIndex];
  const rowMean = {
    opType: 'ReduceMean',
    inputs: [`${pool.outputs[0]}_rows`],
    outputs: pool.outputs,
    attributes: [createIntsAttribute('axes', [2])],
  };
  pool.outputs = rowMean.inputs;
  pool.attributes = [
    createIntsAttribute('kernel_shape', [1, 2]),
    createIntsAttribute('strides', [1, 2]),
  ];
  graph.nodes.splice(poolIndex + 1, 0, rowMean);
  graph.inputs[0].type.tensorType.shape.dims[2] = {name: 'height'};
}

/** Reduces the recognizer's final MatMul, Add and Softmax to the classes at `classIndexes`. */
export function selectOutputClasses(
  graph: OnnxGraph,
  classIndexes: number[],
): void {
  for (const node of graph.nodes.slice(-3, -1)) {
    const {dims, values} = getWeights(graph, node.inputs[1]);
    const classCount = dims[dims.length - 1];
    const selectedValues = Float32Array.from(
      {length: (values.length / classCount) * classIndexes.length},
      (_value, index) =>
        values[
          Math.floor(index / classIndexes.length) * classCount +
            classIndexes[index % classIndexes.length]
        ],
    );
    node.inputs[1] = addWeights(
      graph,
      [...dims.slice(0, -1), classIndexes.length],
      selectedValues,
    );
  }
  graph.outputs[0].type.tensorType.shape.dims[2] = {size: classIndexes.length};
}
