export * from './layout';
export * from './submission';
