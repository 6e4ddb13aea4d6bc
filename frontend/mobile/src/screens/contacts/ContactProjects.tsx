import { useIsFocused } from '@react-navigation/native';
import { findLinkedProjects } from '@siltline/domain/resources';
import type { Contact, Project } from '@siltline/domain/schemas';
import { joinDetails } from '@siltline/domain/text';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  IconButton,
  ListRow,
  RecordPicker,
  RowGroup,
  useRecordSearch,
} from '../../components';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useAccount, useRecords } from '../../sync';
import { useProjectLink } from './use-project-link';

const PAGE_SIZE = 25;

/** A link can also change on a screen opened from this one, so the list reloads on focus. */
function useLinkedProjects(contact: Contact): Project[] {
  const { reader } = useAccount();
  const allProjects = useRecords('projects');
  const isFocused = useIsFocused();
  const [projects, setProjects] = useState<Project[]>([]);
  useEffect(() => {
    if (isFocused) void findLinkedProjects(contact, reader).then(setProjects);
  }, [contact, reader, allProjects, isFocused]);
  return useRecordSearch('projects', projects, '');
}

function describeLink(contact: Contact, project: Project): string | null {
  if (project.ownerContactId === contact.id) return 'Owner';
  return contact.projectIds.includes(project.id) ? null : 'Named on a BMP, work item or complaint';
}

export function ContactProjects({ contact }: { contact: Contact }): ReactElement {
  const openRecord = useOpenRecord();
  const projects = useLinkedProjects(contact);
  const { linkContact, unlinkContact } = useProjectLink();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <RowGroup title="Linked projects">
      {projects.length === 0 && (
        <AppText color="secondary" className="px-[18px] pt-4 text-center">
          Not linked to any project.
        </AppText>
      )}
      {projects.slice(0, visibleCount).map((project) => (
        <View key={project.id} className="flex-row items-center pr-1">
          <View className="flex-1">
            <ListRow
              title={project.name}
              subtitle={joinDetails(project.permitNo, describeLink(contact, project))}
              trailing={false}
              onPress={() => openRecord('projects', project.id)}
            />
          </View>
          {contact.projectIds.includes(project.id) && (
            <IconButton
              label={`Unlink ${project.name}`}
              icon="remove-circle-outline"
              onPress={() => unlinkContact(contact, project.id)}
            />
          )}
        </View>
      ))}
      {projects.length > visibleCount && (
        <Button
          variant="text"
          label="Show more projects"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Button
        variant="text"
        icon="link-outline"
        label="Link a project"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <RecordPicker
          title="Link a project"
          resource="projects"
          filter={({ id }) => !contact.projectIds.includes(id)}
          onSelect={({ id }) => linkContact(contact, id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </RowGroup>
  );
}
