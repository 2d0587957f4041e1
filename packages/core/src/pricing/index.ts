export * from './price.schema';
export * from './priceSummary';
