import { buildStarter } from './starter';

const DISCHARGE_FOUND = { itemKey: 'complaint-discharge', equals: 'fail' };

export const COMPLAINT_INVESTIGATION_STARTER = buildStarter({
  name: 'Complaint investigation',
  sections: [
    {
      key: 'complaint-observations',
      title: 'Observations',
      items: [
        {
          key: 'complaint-discharge',
          text: 'What is leaving the site',
          answerType: 'choice',
          allowsNotApplicable: false,
          options: [
            { label: 'Nothing, or clear water', fails: false },
            { label: 'Sediment or muddy water', fails: true },
            { label: 'Oil, concrete or chemicals', fails: true },
          ],
          critical: true,
          requiresPhotoOnFail: true,
          correctiveAction: 'Stop the discharge and clean up what left the site.',
          daysToFix: 1,
        },
        {
          key: 'complaint-source',
          text: 'Where it comes from',
          answerType: 'text',
          condition: DISCHARGE_FOUND,
        },
        {
          key: 'complaint-waterway',
          text: 'It stopped short of any storm drain or stream',
          condition: DISCHARGE_FOUND,
          critical: true,
          requiresNoteOnFail: true,
        },
        {
          key: 'complaint-controls',
          text: 'Controls near the reported location are working',
          correctiveAction: 'Repair the failed controls.',
          daysToFix: 3,
        },
      ],
    },
    {
      key: 'complaint-follow-up',
      title: 'Follow-up',
      items: [
        { key: 'complaint-notified', text: 'Who was told of the findings', answerType: 'text' },
      ],
    },
  ],
});
