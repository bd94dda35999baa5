export * from './looks';
export * from './metrics';
export * from './palette';
export * from './usePalette';
