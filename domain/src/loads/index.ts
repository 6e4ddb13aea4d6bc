export * from './estimate';
export * from './explanation';
export * from './pollutants';
