export * from './distance';
export * from './due-list';
export { DUE_KINDS } from './entries';
export type { DueEntry, DueInputs } from './entries';
export * from './schedules';
