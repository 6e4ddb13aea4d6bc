export * from './estimate';
export * from './explanation';
export * from './fixed-point';
export * from './pollutants';
