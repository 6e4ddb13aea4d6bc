import { getPhotoUrl } from '@siltline/domain/schemas';
import type { Submittal } from '@siltline/domain/schemas';
import { attachPhoto } from './photos';
import { TEST_LOGINS } from './test-logins';
import type { DayOffset } from './timeline';
import type { Site, Town } from './town';

type Decision = Exclude<Submittal['decision'], 'pending'>;

interface ReviewRound {
  revision: number;
  receivedDay: DayOffset;
  decisionDay: DayOffset;
  decision: Decision;
}

const COMMENTS_BY_DECISION: Record<Decision, string[]> = {
  approved: ['Approved. All review comments are addressed.', 'Approved as noted on sheet C-4.'],
  revisions_required: [
    'Show the drainage divides and size the sediment basin for the whole area that reaches it.',
    'Add a sequence of construction, and outlet protection at each pipe end.',
    'Provide infiltration tests at each BMP and show maintenance access.',
  ],
  denied: ['The outfall discharges inside the stream buffer. Submit a new layout.'],
};

function scheduleReviewRound(
  town: Town,
  site: Site,
  { revision, receivedDay, decisionDay, decision }: ReviewRound,
): void {
  const { reviewer } = TEST_LOGINS;
  const submittalId = site.random.drawId();
  town.scheduleEvent(receivedDay, reviewer, async (writer) => {
    const photoId = await attachPhoto(town, site, writer, {
      parentType: 'plan',
      parentId: submittalId,
      subject: 'planSheet',
      fileName: `Sheet C-4, revision ${revision}.jpg`,
    });
    const values = {
      projectId: site.projectId,
      revision,
      receivedDate: town.getDate(receivedDay),
      reviewerId: reviewer.id,
      attachmentUrls: [getPhotoUrl(photoId)],
    };
    await writer.createRecord('submittals', values, submittalId);
  });
  town.scheduleEvent(decisionDay, reviewer, (writer) =>
    writer.updateRecord('submittals', submittalId, {
      decision,
      comments: site.random.drawItem(COMMENTS_BY_DECISION[decision]),
    }),
  );
}

export function schedulePlanReviews(town: Town, site: Site): void {
  const { random, startDays } = site;
  const approval: ReviewRound = {
    revision: 1,
    receivedDay: startDays.submitted,
    decisionDay: startDays.approved,
    decision: 'approved',
  };
  if (site.index % 3 === 1) {
    scheduleReviewRound(town, site, approval);
    return;
  }
  const decisionDay = startDays.in_review + random.drawNumber(9, 20);
  const decision = site.index % 12 === 11 ? 'denied' : 'revisions_required';
  scheduleReviewRound(town, site, { ...approval, decisionDay, decision });
  scheduleReviewRound(town, site, {
    ...approval,
    revision: 2,
    receivedDay: decisionDay + random.drawNumber(5, 9),
  });
}
