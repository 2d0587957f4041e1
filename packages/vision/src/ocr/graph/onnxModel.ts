import protobuf from 'protobufjs';

// The fields of onnx.proto that PP-OCR's graphs use. Its int64 fields hold small values, and int32 has the same wire format.
const SCHEMA = `
  message Model { optional int32 irVersion = 1; optional Graph graph = 7; repeated bytes opsetImports = 8; }
  message Graph {
    repeated Node nodes = 1; optional string name = 2; repeated Tensor initializers = 5;
    repeated Value inputs = 11; repeated Value outputs = 12;
  }
  message Node { repeated string inputs = 1; repeated string outputs = 2; optional string opType = 4; repeated Attribute attributes = 5; }
  message Attribute {
    optional string name = 1; optional float floatValue = 2; optional int32 intValue = 3; optional bytes stringValue = 4;
    optional Tensor tensor = 5; repeated int32 intValues = 8; optional int32 type = 20;
  }
  message Tensor {
    repeated int32 dims = 1; optional int32 dataType = 2; repeated float floatData = 4; repeated int32 int32Data = 5;
    repeated int64 int64Data = 7; optional string name = 8; optional bytes rawData = 9;
  }
  message Value { optional string name = 1; optional ValueType type = 2; }
  message ValueType { optional TensorType tensorType = 1; }
  message TensorType { optional int32 elementType = 1; optional Shape shape = 2; }
  message Shape { repeated Dimension dims = 1; }
  message Dimension { optional int32 size = 1; optional string name = 2; }
`;
const MODEL_TYPE = protobuf.parse(SCHEMA).root.lookupType('Model');

const FLOAT_DATA_TYPE = 1;
export const ATTRIBUTE_TYPES = {float: 1, int: 2, ints: 7} as const;

export interface OnnxTensor {
  name: string;
  dims: number[];
  dataType: number;
  rawData: Uint8Array;
}

export interface OnnxAttribute {
  name: string;
  type: number;
  floatValue?: number;
  intValue?: number;
  intValues?: number[];
  tensor?: OnnxTensor;
}

export interface OnnxNode {
  opType: string;
  inputs: string[];
  outputs: string[];
  attributes: OnnxAttribute[];
}

interface OnnxValue {
  name: string;
  type: {tensorType: {shape: {dims: {size?: number; name?: string}[]}}};
}

export interface OnnxGraph {
  /** In topological order. */
  nodes: OnnxNode[];
  initializers: OnnxTensor[];
  inputs: OnnxValue[];
  outputs: OnnxValue[];
}

/** Decodes a model, turns its Constant nodes into initializers, applies `editGraph` and encodes the result. */
export function editModel(
  bytes: Uint8Array,
  editGraph: (graph: OnnxGraph) => void,
): Uint8Array {
  const model = MODEL_TYPE.decode(bytes);
  const {graph} = model as unknown as {graph: OnnxGraph};
  graph.nodes = graph.nodes.filter(node => {
    const tensor = node.opType === 'Constant' && node.attributes[0].tensor;
    if (tensor) {
      tensor.name = node.outputs[0];
      graph.initializers.push(tensor);
    }
    return !tensor;
  });
  editGraph(graph);
  const usedNames = new Set(graph.nodes.flatMap(node => node.inputs));
  graph.initializers = graph.initializers.filter(({name}) =>
    usedNames.has(name),
  );
  return MODEL_TYPE.encode(model).finish();
}

export function findInitializer(
  graph: OnnxGraph,
  name: string,
): OnnxTensor | undefined {
  return graph.initializers.find(tensor => tensor.name === name);
}

/** Returns a float initializer. Writing to `values` changes the graph. */
export function getWeights(
  graph: OnnxGraph,
  name: string,
): {dims: number[]; values: Float32Array} {
  const tensor = findInitializer(graph, name);
  if (tensor === undefined) {
    throw new RangeError(`graph has no initializer named ${name}`);
  }
  // The decoded bytes are not aligned to four bytes; a copy is.
  tensor.rawData = new Uint8Array(tensor.rawData);
  return {dims: tensor.dims, values: new Float32Array(tensor.rawData.buffer)};
}

/** Adds a float initializer and returns its name. */
export function addWeights(
  graph: OnnxGraph,
  dims: number[],
  values: Float32Array,
): string {
  const name = `added_weights_${graph.initializers.length}`;
  graph.initializers.push({
    name,
    dims,
    dataType: FLOAT_DATA_TYPE,
    rawData: new Uint8Array(values.buffer),
  });
  return name;
}
