export * from './auth.schema';
export * from './creditPeriod';
export * from './entitlement.schema';
export * from './subscriptions';
export * from './support.schema';
