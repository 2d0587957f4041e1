export {measureWear} from './measureWear';
export * from './nameBackCorners';
export * from './scoreWear';
export type {SideWear} from './SideWear';
