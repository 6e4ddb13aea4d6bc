export * from './memory-repository';
export * from './record-reader';
