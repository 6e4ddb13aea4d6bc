export { findLinkedProjects } from './contacts';
export * from './definition';
export { canEditInspection, listPhotoIds } from './inspections';
export { checkPhotoAccess } from './photo-records';
export * from './registry';
export {
  ADMINISTRATORS,
  ALL_STAFF,
  OFFICE_STAFF,
  createBaseRecord,
  createInUseError,
  truncateText,
} from './shared-rules';
