export * from './apply-mutation';
export * from './evaluate-mutation';
export { getReferencedIds } from './integrity';
export * from './merge';
export * from './mutation';
export * from './parse-changes';
