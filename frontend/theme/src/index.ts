export * from './colors';
export * from './status';
