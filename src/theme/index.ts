export * from './colors';
export * from './metrics';
export * from './themedStyles';
export * from './themes';
export * from './typography';
