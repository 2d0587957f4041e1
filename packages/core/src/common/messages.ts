/** User-facing text that the app and the server share. */
export const MESSAGES = {
  photoTooSmall: 'Photo too small — move closer.',
  noCard: "Couldn't recognise a card",
  rateLimited: 'Slow down — try again in a few minutes.',
  insufficientMarketData: 'Not enough market data',
  offline: 'Offline — will analyze when connected',
  emptyCollection: 'No cards yet — scan your first card',
  notMeasurable: 'Not measurable',
  unknownCard: 'Unknown card',
} as const;
