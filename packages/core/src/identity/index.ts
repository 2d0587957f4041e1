export * from './catalog.schema';
export * from './identity.schema';
export * from './suggestions';
