export * from './content';
export * from './validation';
export * from './starters';
