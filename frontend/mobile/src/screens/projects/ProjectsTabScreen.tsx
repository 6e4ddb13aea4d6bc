import { PROJECT_STATUSES } from '@siltline/domain/schemas';
import type { Project, ProjectStatus } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  Chip,
  ChipGroup,
  SearchListScreen,
  NO_MATCHES_STATE,
  createFilterOptions,
  useCanWrite,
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
  const [status, setStatus] = useState<ProjectStatus | null>(null);
  const [isAssignedOnly, setIsAssignedOnly] = useState(false);
  const projects = useRecords('projects');
  const hasProjects = projects.length > 0;
  const isFiltered = status !== null || isAssignedOnly;
  const matchesFilters = (project: Project): boolean =>
    (status === null || project.status === status) &&
    (!isAssignedOnly || project.assignedInspectorId === user.id);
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

  return (
    <SearchListScreen
      {...listProps}
      resource="projects"
      records={projects}
      refineMatches={isFiltered ? (matches) => matches.filter(matchesFilters) : undefined}
      renderItem={(project) => <ProjectCard project={project} />}
      header={setupSteps.some((step) => !step.isComplete) && <SetupCard steps={setupSteps} />}
      placeholder="Search name or permit"
      filters={
        hasProjects && (
          <ChipGroup options={STATUS_OPTIONS} value={status} onChange={setStatus}>
            <Chip
              label="Assigned to me"
              icon="person-outline"
              isSelected={isAssignedOnly}
              onPress={() => setIsAssignedOnly(!isAssignedOnly)}
            />
          </ChipGroup>
        )
      }
      action={canCreate ? { label: 'Add project', onPress: openForm } : undefined}
    />
  );
}
