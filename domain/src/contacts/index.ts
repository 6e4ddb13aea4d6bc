export * from './duplicates';
export * from './phone-url';
