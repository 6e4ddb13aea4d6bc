export * from './distance';
export * from './due-list';
export * from './entries';
export * from './entry-details';
export * from './schedules';
