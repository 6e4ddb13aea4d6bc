export * from './amounts';
export * from './credits';
export * from './network';
export * from './risk';
