export * from './colors';
export * from './lineBreaks';
export * from './metrics';
export * from './themedStyles';
export * from './themes';
export * from './typography';
