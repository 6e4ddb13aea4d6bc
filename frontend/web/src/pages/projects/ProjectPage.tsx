import type { Project } from '@siltline/domain/schemas';
import { joinDetails } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { PageHeader, RecordPage, StatusBadge, TabLinks, getRecordPath } from '../../components';
import { ProjectActions } from './ProjectActions';
import { PROJECT_SECTIONS } from './sections';

function ProjectDetail({ project }: { project: Project }): ReactElement {
  const projectPath = getRecordPath('projects', project.id);
  return (
    <>
      <PageHeader
        title={project.name}
        badge={<StatusBadge status={project.status} />}
        description={joinDetails(project.permitNo, project.address)}
        backLink={{ label: 'Projects', path: '/projects' }}
        actions={<ProjectActions project={project} />}
      />
      <TabLinks
        label="Project sections"
        tabs={PROJECT_SECTIONS.map((tab) => ({
          label: tab.label,
          path: tab.path ? `${projectPath}/${tab.path}` : projectPath,
        }))}
      />
      <Outlet context={project} />
    </>
  );
}

export function ProjectPage(): ReactElement {
  return (
    <RecordPage resource="projects">{(project) => <ProjectDetail project={project} />}</RecordPage>
  );
}
