export * from './Clock';
export * from './limits';
export * from './messages';
export * from './money';
export * from './primitives.schema';
