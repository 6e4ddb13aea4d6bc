export * from './distance';
export * from './due-list';
export { DUE_KINDS, DUE_STATES } from './entries';
export type { DueEntry, DueInputs, DueState } from './entries';
