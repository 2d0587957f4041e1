export * from './auth.schema';
export * from './entitlement.schema';
