export * from './distance';
export * from './due-list';
export { DUE_KINDS, findDueEntries } from './entries';
export type { DueEntry, DueInputs } from './entries';
export * from './schedules';
