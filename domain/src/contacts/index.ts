export * from './duplicates';
export * from './phone-url';
export * from './initials';
