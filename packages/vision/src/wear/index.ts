export * from './measureWear';
export * from './scoreWear';
export * from './SideWear';
