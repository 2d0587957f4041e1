export * from './homography';
export * from './line';
export * from './outline';
export * from './Point';
export * from './quadrilateral';
