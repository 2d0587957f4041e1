export * from './clamp';
export * from './computeSigmoid';
export * from './fitLine';
export * from './peaks';
export * from './statistics';
