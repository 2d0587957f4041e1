export * from './CardReading';
export * from './identifyCard';
export * from './readCardSide';
export * from './SideReading';
