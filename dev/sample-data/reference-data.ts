import { EXAMPLE_BMP_TYPES, EXAMPLE_LOADING_RATES } from '@siltline/domain/load-factors';
import { createContacts } from './contacts';
import { TEST_LOGINS } from './test-logins';
import { FIRST_DAY } from './timeline';
import type { Town } from './town';

const INVENTED_SOURCE = 'Invented for the sample town';

const BMP_TYPES = [
  ...EXAMPLE_BMP_TYPES,
  {
    name: 'Wet pond',
    removalSedimentPct: 60,
    removalNPct: 20,
    removalPPct: 45,
    defaultMaintenanceIntervalDays: 365,
    source: INVENTED_SOURCE,
  },
];

const LOADING_RATES = [
  ...EXAMPLE_LOADING_RATES,
  { landUse: 'Roadway', sedimentLbAcYr: 2400, nLbAcYr: 5.2, pLbAcYr: 0.9, source: INVENTED_SOURCE },
  {
    landUse: 'Parks and turf',
    sedimentLbAcYr: 420,
    nLbAcYr: 2.1,
    pLbAcYr: 0.3,
    source: INVENTED_SOURCE,
  },
];

const WATERSHEDS = [
  { name: 'Alder Run', targetSedimentLb: 95_000, targetNLb: 80, targetPLb: 18, yearsToTarget: 2 },
  {
    name: 'Little Heron Creek',
    targetSedimentLb: 80_000,
    targetNLb: 90,
    targetPLb: 20,
    yearsToTarget: 3,
  },
  {
    name: 'Tanyard Branch',
    targetSedimentLb: 72_000,
    targetNLb: 50,
    targetPLb: 15,
    yearsToTarget: 1,
  },
];

const FEE_TYPES = [
  { name: 'Plan review', defaultAmount: 750 },
  { name: 'Land disturbance permit', defaultAmount: null },
  { name: 'Reinspection', defaultAmount: 175 },
];

const BOND_TYPES = [{ name: 'Erosion and sediment control' }, { name: 'BMP performance' }];

export function scheduleReferenceData(town: Town): void {
  const currentYear = Number(town.getDate(0).slice(0, 4));
  town.scheduleEvent(FIRST_DAY, TEST_LOGINS.admin, async (writer) => {
    for (const bmpType of BMP_TYPES) await writer.createRecord('bmp-types', bmpType);
    for (const rate of LOADING_RATES) await writer.createRecord('loading-rates', rate);
    for (const feeType of FEE_TYPES) await writer.createRecord('fee-types', feeType);
    for (const bondType of BOND_TYPES) await writer.createRecord('bond-types', bondType);
    for (const { yearsToTarget, ...watershed } of WATERSHEDS) {
      await writer.createRecord('watersheds', {
        ...watershed,
        targetDate: `${currentYear + yearsToTarget}-06-30`,
      });
    }
    await createContacts(writer);
  });
}
