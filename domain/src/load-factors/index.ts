export * from './change-preview';
export * from './change-text';
export * from './examples';
