export * from './identity';
export {PhotoDecodeError} from './image';
export {
  analyzeSide,
  type SideRequest,
  type SideResult,
} from './pipeline/analyzeSide';
export {combineSides} from './pipeline/combineSides';
export {loadAllModels} from './pipeline/models';
