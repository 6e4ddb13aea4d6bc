import { OPTIONAL_SETUP_STEPS, listSetupSteps } from '@siltline/domain/projects';
import type { OptionalSetupResource, SetupResource, SetupStep } from '@siltline/domain/projects';
import type { ReactElement } from 'react';
import { Badge, ListCard, Screen, SectionHeader } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import type { AppNavigation } from '../../navigation/param-list';
import { useCurrentUser, useRecords, useFirstSyncStatus } from '../../sync';

const STEP_OPENERS: Record<
  SetupResource | OptionalSetupResource,
  (navigation: AppNavigation) => void
> = {
  'bmp-types': (navigation) => navigation.navigate('BmpTypes'),
  'loading-rates': (navigation) => navigation.navigate('LoadingRates'),
  templates: (navigation) => navigation.navigate('Templates'),
  projects: (navigation) => navigation.navigate('ProjectForm', {}),
  users: (navigation) => navigation.navigate('Users'),
  settings: (navigation) => navigation.navigate('OrganizationSettings'),
  watersheds: (navigation) => navigation.navigate('Watersheds'),
};

/** Empty for anyone but an administrator, and until the first sync has shown what exists. */
export function useSetupSteps(): SetupStep[] {
  const { role } = useCurrentUser();
  const firstSync = useFirstSyncStatus();
  const recordsByResource = {
    'bmp-types': useRecords('bmp-types'),
    'loading-rates': useRecords('loading-rates'),
    templates: useRecords('templates'),
    projects: useRecords('projects'),
    users: useRecords('users'),
  };
  if (role !== 'admin' || !firstSync.isComplete) return [];
  return listSetupSteps((resource) => recordsByResource[resource].length);
}

export function SetupCard({ steps }: { steps: SetupStep[] }): ReactElement {
  const navigation = useAppNavigation();
  const completedCount = steps.filter((step) => step.isComplete).length;
  return (
    <ListCard
      icon="flag-outline"
      title="Set up Siltline"
      subtitle={`${completedCount} of ${steps.length} steps done`}
      onPress={() => navigation.navigate('Setup')}
    />
  );
}

export function SetupScreen(): ReactElement {
  const navigation = useAppNavigation();
  const steps = useSetupSteps();
  return (
    <Screen>
      {steps.map(({ resource, title, description, isComplete }, index) => (
        <ListCard
          key={resource}
          title={`${index + 1}. ${title}`}
          subtitle={description}
          badges={isComplete && <Badge label="Done" tone="success" icon="checkmark-outline" />}
          onPress={() => STEP_OPENERS[resource](navigation)}
        />
      ))}
      <SectionHeader title="Optional" />
      {OPTIONAL_SETUP_STEPS.map(({ resource, title, description }) => (
        <ListCard
          key={resource}
          title={title}
          subtitle={description}
          onPress={() => STEP_OPENERS[resource](navigation)}
        />
      ))}
    </Screen>
  );
}
