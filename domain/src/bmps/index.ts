export * from './credit';
export * from './draft-loads';
export * from './series';
