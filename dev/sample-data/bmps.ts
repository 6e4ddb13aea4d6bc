import type { FieldValues } from '@siltline/domain/mutations';
import { getPointInParcel, getWatershedName } from './geography';
import { KIND_PROFILES } from './project-catalog';
import { getCyclicItem } from './random';
import { TEST_LOGINS } from './test-logins';
import { FIRST_DAY } from './timeline';
import type { DayOffset, RecordWriter } from './timeline';
import { getRecordByName } from './town';
import type { Site, Town } from './town';

type BmpDesign = [typeName: string, noun: string];

const POND_DESIGNS: BmpDesign[] = [
  ['Extended dry pond', 'detention pond'],
  ['Wet pond', 'pond'],
  ['Dry pond', 'dry pond'],
];

const UPLAND_DESIGNS: BmpDesign[] = [
  ['Bioretention, A/B soils, underdrain', 'bioretention'],
  ['Bioretention, A/B soils, no underdrain', 'rain garden'],
  ['Bioretention, C/D soils', 'bioretention cell'],
  ['Bioswale', 'bioswale'],
  ['Filtering practice', 'sand filter'],
  ['Infiltration practice', 'infiltration trench'],
];

const POSITION_NAMES = ['North', 'Entrance', 'West', 'South', 'Rear lot'];

/** Gaps in the imported inventory. Each applies to the first upland BMP of its project. */
const MISSING_INPUTS_BY_PROJECT: Record<string, FieldValues> = {
  'Alder Falls Town Hall': { drainageAcres: null },
  'Tanyard Square': { landUse: null },
  'Foxglove Meadows': { location: null },
  'Piedmont Farm Supply': { installDate: null, importedLastInspectionDate: null },
  'Veterans Memorial Park': { landUse: 'Ball fields' },
};

const REMOVAL_DAYS_BY_PROJECT: Record<string, DayOffset> = {
  'Tanyard Square': -85,
  'Heron Creek Middle School': -560,
};

function getSharedValues(town: Town, site: Site): FieldValues {
  const { landUses, ownership } = KIND_PROFILES[site.kind];
  const importedValues = {
    status: 'installed',
    installDate: town.getDate(site.startDays.stabilized),
    importedLastInspectionDate: town.getDate(FIRST_DAY - 45),
  };
  return {
    projectId: site.projectId,
    landUse: site.random.drawItem(landUses),
    ownership,
    watershedId: getRecordByName(town, 'watersheds', getWatershedName(site.parcel)).id,
    responsibleContactId: getRecordByName(town, 'contacts', site.ownerName).id,
    ...(site.isImported && importedValues),
  };
}

async function createBmps(town: Town, site: Site, writer: RecordWriter): Promise<void> {
  const { random, acres, parcel } = site;
  const sharedValues = getSharedValues(town, site);
  const uplandCount = random.drawNumber(2, site.kind === 'residential' ? 5 : 4);
  const getExternalId = (position: number): string => `AF-${101 + site.index}-${position + 1}`;

  const [pondTypeName, pondNoun] = random.drawItem(POND_DESIGNS);
  const pond = await writer.createRecord('bmps', {
    ...sharedValues,
    name: `${site.street} ${pondNoun}`,
    externalId: getExternalId(0),
    bmpTypeId: getRecordByName(town, 'bmp-types', pondTypeName).id,
    drainageAcres: random.drawNumber(acres * 0.62, acres * 0.7, 1),
    additionalLandUses: [
      { landUse: 'Parks and turf', acres: random.drawNumber(acres * 0.08, acres * 0.15, 1) },
    ],
    location: getPointInParcel(parcel, 0),
    notes: 'The riser and outlet pipe are reached from the gravel access road.',
  });

  for (let index = 0; index < uplandCount; index++) {
    const [typeName, noun] = random.drawItem(UPLAND_DESIGNS);
    await writer.createRecord('bmps', {
      ...sharedValues,
      name: `${getCyclicItem(POSITION_NAMES, index)} ${noun}`,
      externalId: getExternalId(index + 1),
      bmpTypeId: getRecordByName(town, 'bmp-types', typeName).id,
      drainageAcres: random.drawNumber(acres * 0.06, acres * 0.1, 2),
      maintenanceIntervalDays: typeName === 'Filtering practice' ? 180 : null,
      downstreamBmpId: index < 2 ? pond.id : null,
      location: getPointInParcel(parcel, (index + 1) / (uplandCount + 1)),
      ...(index === 0 && MISSING_INPUTS_BY_PROJECT[site.name]),
    });
  }
}

export function scheduleBmps(town: Town, site: Site): void {
  const { startDays, projectId } = site;
  const creationDay = site.isImported ? FIRST_DAY : startDays.in_review;
  town.scheduleEvent(creationDay, TEST_LOGINS.reviewer, (writer) => createBmps(town, site, writer));

  if (!site.isImported) {
    const installDay = startDays.stabilized - 10;
    town.scheduleEvent(installDay, site.inspector, async (writer) => {
      for (const { id } of town.repository.findRecords('bmps', 'projectId', projectId)) {
        await writer.updateRecord('bmps', id, {
          status: 'installed',
          installDate: town.getDate(installDay),
        });
      }
    });
  }

  const removalDay = REMOVAL_DAYS_BY_PROJECT[site.name];
  if (removalDay === undefined) return;
  town.scheduleEvent(removalDay, site.inspector, (writer) => {
    const uplandBmps = town.repository
      .findRecords('bmps', 'projectId', projectId)
      .filter((bmp) => bmp.downstreamBmpId && bmp.landUse);
    return writer.updateRecord('bmps', getCyclicItem(uplandBmps, 0).id, {
      status: 'removed',
      notes: 'Removed when the parking lot was enlarged.',
    });
  });
}
