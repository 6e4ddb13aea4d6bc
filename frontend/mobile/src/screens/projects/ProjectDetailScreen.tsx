import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MissingRecordState, TabStrip, useHeader } from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useRecord } from '../../sync';
import { ProjectBmpsSection } from '../bmps/ProjectBmpsSection';
import { ProjectComplaintsSection } from '../complaints/ProjectComplaintsSection';
import { ProjectContactsSection } from '../contacts/ProjectContactsSection';
import { ProjectFinanceSection } from '../finance/ProjectFinanceSection';
import { ProjectInspectionsSection } from '../inspections/ProjectInspectionsSection';
import { ProjectPlansSection } from '../plans/ProjectPlansSection';
import { ProjectActivitySection } from './activity/ProjectActivitySection';
import { useCanEditProject } from './ProjectFormScreen';
import { ProjectOverviewSection } from './ProjectOverviewSection';

const SECTIONS = {
  Overview: ProjectOverviewSection,
  Plans: ProjectPlansSection,
  'Fees & Bonds': ProjectFinanceSection,
  BMPs: ProjectBmpsSection,
  Inspections: ProjectInspectionsSection,
  Complaints: ProjectComplaintsSection,
  Contacts: ProjectContactsSection,
  Activity: ProjectActivitySection,
};

type SectionLabel = keyof typeof SECTIONS;

const SECTION_LABELS = Object.keys(SECTIONS) as SectionLabel[];

export function ProjectDetailScreen({
  route,
  navigation,
}: ScreenProps<'ProjectDetail'>): ReactElement {
  const { id } = route.params;
  const project = useRecord('projects', id);
  const canEdit = useCanEditProject();
  const [sectionLabel, setSectionLabel] = useState<SectionLabel>('Overview');
  useHeader(
    project?.name ?? 'Project',
    project && canEdit
      ? { label: 'Edit', onPress: () => navigation.push('ProjectForm', { id }) }
      : undefined,
  );
  if (!project) return <MissingRecordState label="project" />;

  const Section = SECTIONS[sectionLabel];
  return (
    <View className="flex-1">
      <TabStrip labels={SECTION_LABELS} value={sectionLabel} onChange={setSectionLabel} />
      <Section projectId={id} />
    </View>
  );
}
