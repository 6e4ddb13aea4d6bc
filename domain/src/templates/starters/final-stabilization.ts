import { STANDARD_CERTIFICATION, buildStarter } from './starter';

export const FINAL_STABILIZATION_STARTER = buildStarter({
  name: 'Final stabilization',
  certificationStatement: STANDARD_CERTIFICATION,
  sections: [
    {
      key: 'final-site',
      title: 'Site',
      items: [
        {
          key: 'final-cover',
          text: 'Permanent vegetation on unpaved ground',
          guidance: 'Estimate the cover of the thinnest area.',
          answerType: 'number',
          unit: '%',
          minimum: 70,
          maximum: 100,
          critical: true,
          requiresPhotoOnFail: true,
          correctiveAction: 'Reseed and mulch the thin areas.',
          daysToFix: 30,
        },
        {
          key: 'final-temporary-controls',
          text: 'Temporary controls are removed',
          correctiveAction: 'Remove the temporary controls and seed the ground under them.',
          daysToFix: 14,
        },
        {
          key: 'final-drains',
          text: 'Pipes, inlets and outfalls are free of construction sediment',
          correctiveAction: 'Clean out the storm drains.',
          daysToFix: 14,
        },
        {
          key: 'final-debris',
          text: 'Construction materials and waste are gone',
          correctiveAction: 'Remove the remaining materials.',
          daysToFix: 7,
        },
      ],
    },
    {
      key: 'final-bmps',
      title: 'Permanent BMP',
      repeatsPerBmp: true,
      items: [
        {
          key: 'final-bmp-built',
          text: 'The BMP is built as approved',
          critical: true,
          requiresPhotoOnFail: true,
          requiresNoteOnFail: true,
          correctiveAction: 'Rebuild to the approved plan, or submit a revision.',
          daysToFix: 30,
        },
        {
          key: 'final-bmp-online',
          text: 'The BMP is clean and receives runoff',
          correctiveAction: 'Clean the BMP and open its inlets.',
          daysToFix: 14,
        },
      ],
    },
    {
      key: 'final-documents',
      title: 'Documents',
      items: [
        {
          key: 'final-as-built',
          text: 'As-built drawings are on file',
          correctiveAction: 'Submit the as-built drawings.',
          daysToFix: 30,
        },
        {
          key: 'final-agreement',
          text: 'The maintenance agreement is recorded',
          correctiveAction: 'Record the agreement and send a copy to the agency.',
          daysToFix: 30,
        },
      ],
    },
  ],
});
