export * from './accountActions';
export * from './appActions';
export * from './collectionActions';
export * from './fileActions';
export * from './fixtures';
export * from './locators';
