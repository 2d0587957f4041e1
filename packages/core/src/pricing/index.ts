export * from './price.schema';
