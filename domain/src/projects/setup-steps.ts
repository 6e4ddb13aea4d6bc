const SETUP_STEPS = [
  {
    resource: 'bmp-types',
    title: 'Add BMP types',
    description: 'Removal efficiencies that your regulator accepts. Examples are offered.',
    minimumCount: 1,
  },
  {
    resource: 'loading-rates',
    title: 'Add loading rates',
    description: 'Pounds per acre per year for each land use. Load estimates need them.',
    minimumCount: 1,
  },
  {
    resource: 'templates',
    title: 'Set up a checklist',
    description: 'Inspectors need one to start an inspection. Use a starter or build your own.',
    minimumCount: 1,
  },
  {
    resource: 'projects',
    title: 'Add your projects',
    description:
      "Create the first one. The web app's Import page takes spreadsheets of projects and BMPs.",
    minimumCount: 1,
  },
  {
    resource: 'users',
    title: 'Invite your staff',
    description: 'Each person signs in with an invitation code and starts as an inspector.',
    minimumCount: 2,
  },
] as const;

/** The defaults may be right, so these are never complete or incomplete. */
export const OPTIONAL_SETUP_STEPS = [
  {
    resource: 'settings',
    title: 'Check your settings',
    description: 'The first month of your reporting year, and the days between site inspections.',
  },
  {
    resource: 'watersheds',
    title: 'Add watersheds',
    description: 'With their reduction targets, if your permit sets any.',
  },
] as const;

export type OptionalSetupResource = (typeof OPTIONAL_SETUP_STEPS)[number]['resource'];

export type SetupResource = (typeof SETUP_STEPS)[number]['resource'];

export const SETUP_RESOURCES: readonly SetupResource[] = SETUP_STEPS.map((step) => step.resource);

export interface SetupStep {
  resource: SetupResource;
  title: string;
  description: string;
  isComplete: boolean;
}

/** What the administrator of a new organization sets up, in order. */
export function listSetupSteps(getRecordCount: (resource: SetupResource) => number): SetupStep[] {
  return SETUP_STEPS.map(({ minimumCount, ...step }) => ({
    ...step,
    isComplete: getRecordCount(step.resource) >= minimumCount,
  }));
}
