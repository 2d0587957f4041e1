export * from './CardDetection';
export * from './detectCard';
export * from './LocatedSide';
