import type { RecordReader } from '../repository';
import { contactSchema } from '../schemas';
import type { Contact, Project } from '../schemas';
import type { ResourceRules } from './definition';
import { createInUseError } from './shared-rules';

/** The ids of projects that link to `contact` as owner, assignee, reporter, BMP owner or plain contact. */
export async function findLinkedProjectIds(
  contact: Contact,
  reader: RecordReader,
): Promise<string[]> {
  const ownedProjects = await reader.findByReference('projects', 'ownerContactId', contact.id);
  const linkingRecords = [
    ...(await reader.findByReference('work-items', 'assigneeContactId', contact.id)),
    ...(await reader.findByReference('complaints', 'reporterContactId', contact.id)),
    ...(await reader.findByReference('bmps', 'responsibleContactId', contact.id)),
  ];
  const projectIds = new Set([
    ...contact.projectIds,
    ...ownedProjects.map((project) => project.id),
    ...linkingRecords.flatMap((record) => record.projectId ?? []),
  ]);
  return [...projectIds];
}

export async function findLinkedProjects(
  contact: Contact,
  reader: RecordReader,
): Promise<Project[]> {
  const projects: Project[] = [];
  for (const projectId of await findLinkedProjectIds(contact, reader)) {
    const project = await reader.getRecord('projects', projectId);
    if (project) projects.push(project);
  }
  return projects;
}

export const contacts: ResourceRules<'contacts'> = {
  schema: contactSchema,
  references: { projectIds: 'projects' },
  listMergeRules: { projectIds: { getKey: String, removesOmittedEntries: true } },

  async checkDeletion(contact, { reader }) {
    const projects = await findLinkedProjects(contact, reader);
    if (projects.length === 0) return;
    throw createInUseError(
      contact.name,
      projects.map(({ id, name }) => ({ resource: 'projects', id, name })),
    );
  },
};
