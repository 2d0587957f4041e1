export * from './homography';
export * from './outline';
export * from './Point';
export * from './quadrilateral';
