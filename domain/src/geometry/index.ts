export * from './area';
export * from './bounds';
export * from './distance';
export { RADIANS_PER_DEGREE } from './ellipsoid';
export * from './interior';
export * from './rings';
export * from './types';
export * from './validation';
