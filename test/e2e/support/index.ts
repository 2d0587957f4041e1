export * from './appActions';
export * from './fixtures';
export * from './screenshots';
