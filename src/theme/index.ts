export * from './AppearanceProvider';
export * from './colors';
export * from './createStyleHook';
export * from './themes';
export * from './tokens';
export * from './useIsShortWindow';
