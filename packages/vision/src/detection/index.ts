export * from './CardDetection';
export * from './LocatedSide';
