export * from './content';
export * from './validation';
