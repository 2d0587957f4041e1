export * from './amountText.schema';
export * from './gradingOutlook';
export * from './missingPriceDetail';
export * from './portfolio';
export * from './price.schema';
export * from './priceSummary';
export * from './valuation';
