export * from './flags';
export * from './sites';
export * from './work-item-counts';
