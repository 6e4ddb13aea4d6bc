import { PROJECT_STATUSES } from '@siltline/domain/schemas';
import type { ProjectStatus } from '@siltline/domain/schemas';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import {
  Chip,
  ChipGroup,
  ListScreen,
  NO_MATCHES_STATE,
  createFilterOptions,
  useCanWrite,
  useRecordSearch,
  useSyncedList,
} from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useCurrentUser, useRecords } from '../../sync';
import { ProjectCard } from './ProjectCard';
import { SetupCard, useSetupSteps } from './SetupScreen';

const STATUS_OPTIONS = createFilterOptions(PROJECT_STATUSES);

export function ProjectsTabScreen(): ReactElement {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const canCreate = useCanWrite('projects', 'create');
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<ProjectStatus | null>(null);
  const [isAssignedOnly, setIsAssignedOnly] = useState(false);
  const allProjects = useRecords('projects');
  const hasProjects = allProjects.length > 0;
  const projects = useRecordSearch('projects', allProjects, query).filter(
    (project) =>
      (status === null || project.status === status) &&
      (!isAssignedOnly || project.assignedInspectorId === user.id),
  );
  const setupSteps = useSetupSteps();
  const openForm = (): void => navigation.navigate('ProjectForm', {});

  const listProps = useSyncedList(
    hasProjects
      ? NO_MATCHES_STATE
      : {
          icon: 'business-outline',
          title: 'No projects yet',
          message: canCreate
            ? 'A project holds the plans, fees, BMPs and inspections of one permit.'
            : 'Projects appear here when the office adds them.',
          action: canCreate ? { label: 'Create project', onPress: openForm } : undefined,
        },
  );

  // A keystroke in the search does not render the chips again.
  const filterChips = useMemo(
    () => (
      <ChipGroup options={STATUS_OPTIONS} value={status} onChange={setStatus}>
        <Chip
          label="Assigned to me"
          icon="person-outline"
          isSelected={isAssignedOnly}
          onPress={() => setIsAssignedOnly(!isAssignedOnly)}
        />
      </ChipGroup>
    ),
    [status, isAssignedOnly],
  );

  return (
    <ListScreen
      {...listProps}
      items={projects}
      getKey={(project) => project.id}
      renderItem={(project) => <ProjectCard project={project} />}
      header={
        query === '' &&
        setupSteps.some((step) => !step.isComplete) && <SetupCard steps={setupSteps} />
      }
      search={{ placeholder: 'Search name or permit', value: query, onChange: setQuery }}
      filters={hasProjects && filterChips}
      action={canCreate ? { label: 'Add project', onPress: openForm } : undefined}
    />
  );
}
