export * from './accounts';
export * from './analysis';
export * from './cards';
export * from './common';
export * from './grading';
export * from './identity';
export * from './pricing';
export * from './sync';
