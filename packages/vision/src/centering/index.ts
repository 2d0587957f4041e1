export * from './measureCentering';
