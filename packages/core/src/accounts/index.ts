export * from './auth.schema';
export * from './creditPeriod';
export * from './entitlement.schema';
