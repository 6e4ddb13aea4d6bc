export * from './estimate';
export * from './pollutants';
