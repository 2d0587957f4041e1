import {
  addWeights,
  ATTRIBUTE_TYPES,
  findInitializer,
  getWeights,
  type OnnxGraph,
  type OnnxNode,
} from './onnxModel';

/** output = scale × input + shift, with scalar coefficients. */
interface AffineTransform {
  input: string;
  output: string;
  scale: number;
  shift: number;
}

const AFFINE_OPERATIONS = ['Mul', 'Add'];
const HARD_SWISH_OPERATIONS = ['Add', 'Clip', 'Mul', 'Div'];

function hasOperations(
  nodes: OnnxNode[],
  startIndex: number,
  opTypes: string[],
): boolean {
  return opTypes.every(
    (opType, offset) => nodes[startIndex + offset]?.opType === opType,
  );
}

function matchAffineTransform(
  graph: OnnxGraph,
  index: number,
): AffineTransform | null {
  if (!hasOperations(graph.nodes, index, AFFINE_OPERATIONS)) {
    return null;
  }
  const [product, sum] = graph.nodes.slice(index, index + 2);
  const coefficientNames = [product.inputs[0], sum.inputs[1]];
  if (
    !coefficientNames.every(
      name => findInitializer(graph, name)?.dims.join() === '1',
    )
  ) {
    return null;
  }
  const [scale, shift] = coefficientNames.map(
    name => getWeights(graph, name).values[0],
  );
  return {input: product.inputs[1], output: sum.outputs[0], scale, shift};
}

function transformValues(
  values: Float32Array,
  scale: number,
  shift: number,
): void {
  for (let index = 0; index < values.length; index++) {
    values[index] = values[index] * scale + shift;
  }
}

function foldIntoProducer(
  graph: OnnxGraph,
  convolution: OnnxNode,
  affine: AffineTransform,
): void {
  transformValues(
    getWeights(graph, convolution.inputs[1]).values,
    affine.scale,
    0,
  );
  transformValues(
    getWeights(graph, convolution.inputs[2]).values,
    affine.scale,
    affine.shift,
  );
  convolution.outputs = [affine.output];
}

function foldIntoConsumer(
  graph: OnnxGraph,
  convolution: OnnxNode,
  affine: AffineTransform,
): void {
  const weights = getWeights(graph, convolution.inputs[1]).values;
  const biases = getWeights(graph, convolution.inputs[2]).values;
  const inputCount = weights.length / biases.length;
  for (let index = 0; index < weights.length; index++) {
    biases[Math.floor(index / inputCount)] += weights[index] * affine.shift;
  }
  transformValues(weights, affine.scale, 0);
  convolution.inputs[0] = affine.input;
}

/** A depthwise 1 × 1 convolution keeps the tensor in ONNX Runtime's blocked layout; a broadcast Mul does not. */
function createAffineConvolution(
  graph: OnnxGraph,
  affine: AffineTransform,
  channelCount: number,
): OnnxNode {
  const fillChannels = (value: number): Float32Array =>
    new Float32Array(channelCount).fill(value);
  return {
    opType: 'Conv',
    inputs: [
      affine.input,
      addWeights(graph, [channelCount, 1, 1, 1], fillChannels(affine.scale)),
      addWeights(graph, [channelCount], fillChannels(affine.shift)),
    ],
    outputs: [affine.output],
    attributes: [
      {name: 'group', type: ATTRIBUTE_TYPES.int, intValue: channelCount},
    ],
  };
}

function createHardSwish(input: string, output: string): OnnxNode[] {
  const gate = `${output}_gate`;
  return [
    {
      opType: 'HardSigmoid',
      inputs: [input],
      outputs: [gate],
      attributes: [
        {name: 'alpha', type: ATTRIBUTE_TYPES.float, floatValue: 1 / 6},
        {name: 'beta', type: ATTRIBUTE_TYPES.float, floatValue: 0.5},
      ],
    },
    {opType: 'Mul', inputs: [input, gate], outputs: [output], attributes: []},
  ];
}

/** Returns the nodes that replace `affine`: none when an adjacent convolution absorbs it. */
function fuseAffineTransform(
  graph: OnnxGraph,
  affine: AffineTransform,
  precedingConvolution: OnnxNode,
): OnnxNode[] {
  if (precedingConvolution.outputs[0] === affine.input) {
    foldIntoProducer(graph, precedingConvolution, affine);
    return [];
  }
  const consumers = graph.nodes.filter(node =>
    node.inputs.includes(affine.output),
  );
  // Zero padding would see the shift, so only a 1 × 1 kernel can absorb it.
  const isFoldable = consumers.every(
    node =>
      node.opType === 'Conv' &&
      findInitializer(graph, node.inputs[1])?.dims[3] === 1,
  );
  if (isFoldable) {
    consumers.forEach(node => foldIntoConsumer(graph, node, affine));
    return [];
  }
  const channelCount = getWeights(graph, precedingConvolution.inputs[2]).values
    .length;
  return [createAffineConvolution(graph, affine, channelCount)];
}

/**
 * PP-OCRv4's backbone follows each convolution with eight elementwise nodes that ONNX Runtime does not fuse and that
 * force two layout conversions. This replaces them with at most three, without changing the model's output.
 */
export function fuseElementwiseNodes(graph: OnnxGraph): void {
  const fusedNodes: OnnxNode[] = [];
  let precedingConvolution = graph.nodes[0];
  for (let index = 0; index < graph.nodes.length;) {
    const node = graph.nodes[index];
    const affine = matchAffineTransform(graph, index);
    if (affine !== null) {
      fusedNodes.push(
        ...fuseAffineTransform(graph, affine, precedingConvolution),
      );
      index += AFFINE_OPERATIONS.length;
    } else if (hasOperations(graph.nodes, index, HARD_SWISH_OPERATIONS)) {
      index += HARD_SWISH_OPERATIONS.length;
      fusedNodes.push(
        ...createHardSwish(node.inputs[0], graph.nodes[index - 1].outputs[0]),
      );
    } else {
      precedingConvolution =
        node.opType === 'Conv' ? node : precedingConvolution;
      fusedNodes.push(node);
      index++;
    }
  }
  graph.nodes = fusedNodes;
}
