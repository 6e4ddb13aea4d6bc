import type { Project } from '@siltline/domain/schemas';
import { joinDetails } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Navigate, useParams } from 'react-router';
import {
  LazyBoundary,
  LoadingState,
  PageHeader,
  RecordPage,
  StatusBadge,
  TabLinks,
  getRecordPath,
} from '../../components';
import { ProjectActions } from './ProjectActions';
import { PROJECT_SECTIONS } from './sections';

function ProjectDetail({ project }: { project: Project }): ReactElement {
  const { section: segment } = useParams();
  const projectPath = getRecordPath('projects', project.id);
  const section = PROJECT_SECTIONS.find((candidate) => candidate.segment === segment);
  if (!section) return <Navigate to={projectPath} replace />;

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
          path: tab.segment ? `${projectPath}/${tab.segment}` : projectPath,
        }))}
      />
      <LazyBoundary key={segment} fallback={<LoadingState />}>
        <section.Component project={project} />
      </LazyBoundary>
    </>
  );
}

export function ProjectPage(): ReactElement {
  return (
    <RecordPage resource="projects">{(project) => <ProjectDetail project={project} />}</RecordPage>
  );
}
