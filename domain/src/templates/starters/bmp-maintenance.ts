import { STANDARD_CERTIFICATION, buildStarter } from './starter';

export const BMP_MAINTENANCE_STARTER = buildStarter({
  name: 'Post-construction BMP maintenance',
  certificationStatement: STANDARD_CERTIFICATION,
  sections: [
    {
      key: 'maintenance-property',
      title: 'Property',
      items: [
        {
          key: 'maintenance-access',
          text: 'Maintenance crews and equipment can reach every BMP',
          correctiveAction: 'Clear the access route.',
          daysToFix: 30,
        },
        {
          key: 'maintenance-records',
          text: "The owner's maintenance records are up to date",
          correctiveAction: 'Send the maintenance records to the agency.',
          daysToFix: 30,
        },
        {
          key: 'maintenance-drainage-area',
          text: 'The drainage area is stable and free of bare soil',
          correctiveAction: 'Seed and mulch the bare areas.',
          daysToFix: 30,
        },
      ],
    },
    {
      key: 'maintenance-condition',
      title: 'BMP condition',
      repeatsPerBmp: true,
      items: [
        {
          key: 'maintenance-inlet',
          text: 'Inlets and pretreatment are clear',
          requiresPhotoOnFail: true,
          correctiveAction: 'Remove sediment and debris from the inlet.',
          daysToFix: 30,
        },
        {
          key: 'maintenance-sediment-depth',
          text: 'Depth of built-up sediment',
          guidance: 'Measure at the deepest point near the inlet.',
          answerType: 'number',
          unit: 'in',
          minimum: 0,
          maximum: 3,
          correctiveAction: 'Remove the sediment and restore the design grade.',
          daysToFix: 60,
        },
        {
          key: 'maintenance-drawdown',
          text: 'Water drains within the design time',
          guidance: 'Choose N/A for a BMP with a permanent pool.',
          requiresNoteOnFail: true,
          correctiveAction: 'Find and clear the blockage, or replace the clogged media.',
          daysToFix: 30,
        },
        {
          key: 'maintenance-vegetation',
          text: 'Condition of the vegetation',
          answerType: 'choice',
          options: [
            { label: 'Healthy', fails: false },
            { label: 'Sparse or dead', fails: true },
            { label: 'Overgrown or invasive', fails: true },
          ],
          correctiveAction: 'Remove unwanted growth and replant to the approved plan.',
          daysToFix: 60,
        },
        {
          key: 'maintenance-structure',
          text: 'The outlet, embankment and spillway are sound',
          guidance: 'Look for cracks, seepage, burrows and settling.',
          critical: true,
          requiresPhotoOnFail: true,
          requiresNoteOnFail: true,
          correctiveAction: 'Have an engineer assess the structure, then repair it.',
          daysToFix: 14,
        },
      ],
    },
  ],
});
