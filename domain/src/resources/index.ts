export * from './blocking-records';
export { findLinkedProjects } from './contacts';
export * from './definition';
export { listPhotoIds } from './inspection-photos';
export { canEditInspection } from './inspections';
export { checkPhotoAccess } from './photo-records';
export * from './registry';
export {
  ADMINISTRATORS,
  ALL_STAFF,
  OFFICE_STAFF,
  createBaseRecord,
  createInUseError,
} from './shared-rules';
