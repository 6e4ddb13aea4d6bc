export * from './blocking-records';
export { findLinkedProjectIds, findLinkedProjects } from './contacts';
export * from './definition';
export { listPhotoIds } from './inspection-photos';
export * from './metadata';
export { checkPhotoAccess } from './photo-records';
export * from './registry';
export * from './roles';
export { createBaseRecord, createInUseError } from './shared-rules';
