export * from './flags';
export * from './sites';
