export * from './credit';
export * from './details';
export * from './draft-loads';
export * from './form-text';
export * from './series';
