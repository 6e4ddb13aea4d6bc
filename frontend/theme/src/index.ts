export * from './colors';
export * from './map';
export * from './status';
export * from './tokens';
