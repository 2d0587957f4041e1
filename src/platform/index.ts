export * from './Billing';
export * from './Camera';
export * from './Documents';
export * from './FileSystem';
export * from './Photo';
export * from './Platform';
export * from './Sqlite';
