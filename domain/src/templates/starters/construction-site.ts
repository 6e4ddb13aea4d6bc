import { STANDARD_CERTIFICATION, buildStarter } from './starter';

export const CONSTRUCTION_SITE_STARTER = buildStarter({
  name: 'Construction site erosion and sediment control',
  certificationStatement: STANDARD_CERTIFICATION,
  sections: [
    {
      key: 'site-records',
      title: 'Plans and records',
      items: [
        {
          key: 'site-plan',
          text: 'The approved plan and permit are on site and current',
          allowsNotApplicable: false,
          correctiveAction: 'Keep the current approved plan and permit on site.',
          daysToFix: 3,
        },
        {
          key: 'site-self-inspections',
          text: "The operator's own inspection log is up to date",
          correctiveAction: 'Resume self-inspections and record each one.',
          daysToFix: 7,
        },
        {
          key: 'site-limits',
          text: 'Work stays inside the approved limits of disturbance',
          critical: true,
          requiresPhotoOnFail: true,
          correctiveAction: 'Stop work outside the limits and stabilize the disturbed ground.',
          daysToFix: 1,
        },
      ],
    },
    {
      key: 'site-sediment',
      title: 'Sediment controls',
      items: [
        {
          key: 'site-perimeter',
          text: 'Silt fence and other perimeter controls are intact',
          guidance:
            'Look for tears, gaps and undercutting, and for sediment above half the height of the barrier.',
          requiresPhotoOnFail: true,
          correctiveAction: 'Repair the perimeter control and remove the sediment behind it.',
          daysToFix: 3,
        },
        {
          key: 'site-entrance',
          text: 'The construction entrance keeps mud off the road',
          requiresPhotoOnFail: true,
          correctiveAction: 'Sweep the road and add clean stone to the entrance.',
          daysToFix: 1,
        },
        {
          key: 'site-inlets',
          text: 'Storm drain inlets are protected and not clogged',
          correctiveAction: 'Clean or replace the inlet protection.',
          daysToFix: 3,
        },
        {
          key: 'site-basin-fill',
          text: 'Storage of the sediment trap or basin that is filled',
          guidance: 'Read the cleanout stake. Choose N/A if the site has no trap or basin.',
          answerType: 'number',
          unit: '%',
          minimum: 0,
          maximum: 50,
          correctiveAction: 'Dig out the trap or basin to its design depth.',
          daysToFix: 7,
        },
      ],
    },
    {
      key: 'site-erosion',
      title: 'Erosion controls',
      items: [
        {
          key: 'site-idle-soil',
          text: 'Idle bare soil is seeded, mulched or covered',
          correctiveAction: 'Seed and mulch the idle areas.',
          daysToFix: 7,
        },
        {
          key: 'site-slopes',
          text: 'Erosion on slopes and in channels',
          answerType: 'choice',
          options: [
            { label: 'None', fails: false },
            { label: 'Small rills', fails: false },
            { label: 'Gullies', fails: true },
          ],
          correctiveAction: 'Regrade the eroded ground and protect it with matting or stone.',
          daysToFix: 7,
        },
        {
          key: 'site-stockpiles',
          text: 'Stockpiles are covered or ringed by a barrier',
          correctiveAction: 'Cover the stockpile or place a barrier around it.',
          daysToFix: 3,
        },
      ],
    },
    {
      key: 'site-housekeeping',
      title: 'Housekeeping',
      items: [
        {
          key: 'site-washout',
          text: 'Concrete washout is lined and has room left',
          correctiveAction: 'Empty or rebuild the washout.',
          daysToFix: 3,
        },
        {
          key: 'site-materials',
          text: 'Fuel, chemicals and trash are contained',
          requiresNoteOnFail: true,
          correctiveAction: 'Clean up and move the materials under cover.',
          daysToFix: 1,
        },
      ],
    },
    {
      key: 'site-discharge',
      title: 'Discharge points',
      items: [
        {
          key: 'site-off-site-sediment',
          text: 'Streams, drains and neighboring land are free of sediment from the site',
          critical: true,
          allowsNotApplicable: false,
          requiresPhotoOnFail: true,
          correctiveAction: 'Stop the discharge and remove the sediment that left the site.',
          daysToFix: 1,
        },
        {
          key: 'site-off-site-extent',
          text: 'Where the sediment went, and how far',
          answerType: 'text',
          condition: { itemKey: 'site-off-site-sediment', equals: 'fail' },
        },
      ],
    },
  ],
});
