export * from './area';
export * from './rings';
export * from './types';
export * from './validation';
