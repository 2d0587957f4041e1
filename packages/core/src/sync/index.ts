export * from './sync.schema';
