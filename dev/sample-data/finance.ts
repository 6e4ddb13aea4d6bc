import { TEST_LOGINS } from './test-logins';
import type { DayOffset } from './timeline';
import type { Site, Town } from './town';

const PAYMENT_TERM_DAYS = 30;
const DEFAULTED_PROJECT_NAME = 'Cedar Lane Self Storage';

interface Charge {
  type: string;
  amount: number;
  day: DayOffset;
}

export function scheduleFee(
  town: Town,
  { projectId, random }: Site,
  { type, amount, day }: Charge,
  status = 'paid',
): void {
  const feeId = random.drawId();
  const dueDate = town.getDate(day + PAYMENT_TERM_DAYS);
  town.scheduleEvent(day, TEST_LOGINS.reviewer, (writer) =>
    writer.createRecord('fees', { projectId, type, amount, dueDate }, feeId),
  );
  town.scheduleEvent(day + random.drawNumber(5, 55), TEST_LOGINS.reviewer, (writer) =>
    writer.updateRecord('fees', feeId, { status }),
  );
}

function scheduleBond(
  town: Town,
  { projectId, random }: Site,
  { type, amount, day }: Charge,
  updates: { day: DayOffset; status: string; releasedAmount?: number }[],
): void {
  const bondId = random.drawId();
  town.scheduleEvent(day, TEST_LOGINS.reviewer, (writer) =>
    writer.createRecord(
      'bonds',
      { projectId, type, amount, postedDate: town.getDate(day) },
      bondId,
    ),
  );
  for (const { day: updateDay, ...changes } of updates) {
    town.scheduleEvent(updateDay, TEST_LOGINS.reviewer, (writer) =>
      writer.updateRecord('bonds', bondId, changes),
    );
  }
}

/** The town waives its own fees and posts no bond with itself. */
export function scheduleFinance(town: Town, site: Site): void {
  const { startDays, acres, isPublic } = site;
  const feeStatus = isPublic ? 'waived' : 'paid';
  const billedAcres = Math.ceil(acres);
  scheduleFee(
    town,
    site,
    { type: 'Plan review', amount: 750, day: startDays.submitted },
    feeStatus,
  );
  scheduleFee(
    town,
    site,
    { type: 'Land disturbance permit', amount: 400 + billedAcres * 112.5, day: startDays.approved },
    feeStatus,
  );
  if (isPublic) return;

  const day = startDays.approved + 10;
  scheduleBond(
    town,
    site,
    { type: 'Erosion and sediment control', amount: billedAcres * 3200, day },
    [
      {
        day: startDays.post_construction + 80,
        status: site.name === DEFAULTED_PROJECT_NAME ? 'called' : 'released',
      },
    ],
  );
  scheduleBond(town, site, { type: 'BMP performance', amount: billedAcres * 7500, day }, [
    {
      day: startDays.post_construction + 20,
      status: 'partially_released',
      releasedAmount: billedAcres * 6000,
    },
    { day: Math.min(startDays.post_construction + 540, startDays.closed - 3), status: 'released' },
  ]);
}
