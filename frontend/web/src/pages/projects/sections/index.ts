import type { Project } from '@siltline/domain/schemas';
import { lazy } from 'react';
import type { ComponentType } from 'react';

type SectionComponent = ComponentType<{ project: Project }>;

interface ProjectSection {
  label: string;
  /** The path segment after the project's id. The overview has none. */
  segment: string | undefined;
  Component: SectionComponent;
}

function defineSection(
  label: string,
  segment: string | undefined,
  loadComponent: () => Promise<SectionComponent>,
): ProjectSection {
  return { label, segment, Component: lazy(async () => ({ default: await loadComponent() })) };
}

export const PROJECT_SECTIONS = [
  defineSection(
    'Overview',
    undefined,
    async () => (await import('./OverviewSection')).OverviewSection,
  ),
  defineSection('Plans', 'plans', async () => (await import('./PlansSection')).PlansSection),
  defineSection(
    'Fees and bonds',
    'finance',
    async () => (await import('./FinanceSection')).FinanceSection,
  ),
  defineSection(
    'BMPs',
    'bmps',
    async () => (await import('../../bmps/ProjectBmpsSection')).ProjectBmpsSection,
  ),
  defineSection(
    'Inspections',
    'inspections',
    async () =>
      (await import('../../inspections/ProjectInspectionsSection')).ProjectInspectionsSection,
  ),
  defineSection(
    'Work items',
    'work-items',
    async () => (await import('./WorkItemsSection')).WorkItemsSection,
  ),
  defineSection(
    'Complaints',
    'complaints',
    async () => (await import('./ComplaintsSection')).ComplaintsSection,
  ),
  defineSection(
    'Contacts',
    'contacts',
    async () => (await import('./ContactsSection')).ContactsSection,
  ),
  defineSection(
    'Activity',
    'activity',
    async () => (await import('./ActivitySection')).ActivitySection,
  ),
];
