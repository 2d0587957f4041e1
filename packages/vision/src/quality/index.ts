export * from './findRejectionReason';
export * from './photoFingerprint';
