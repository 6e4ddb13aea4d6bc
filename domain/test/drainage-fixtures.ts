import fc from 'fast-check';
import { createDrainageNetwork, isInService, routeLoads } from '../src/credits';
import { createLoadFactors } from '../src/loads';

export const BMP_TYPES: any[] = [
  { id: 'bio', name: 'Bioretention', removalSedimentPct: 85, removalNPct: 40, removalPPct: 60 },
  { id: 'pond', name: 'Pond', removalSedimentPct: 60, removalNPct: 20, removalPPct: 45 },
];

export const LOADING_RATES: any[] = [
  { id: 'residential', landUse: 'Residential', sedimentLbAcYr: 800, nLbAcYr: 12, pLbAcYr: 1.6 },
];

export const FACTORS = createLoadFactors(BMP_TYPES, LOADING_RATES);

export function createBmp(id, fields = {}): any {
  return {
    id,
    name: id,
    bmpTypeId: 'bio',
    status: 'installed',
    installDate: null,
    removedDate: null,
    drainageAcres: 2,
    landUse: 'Residential',
    additionalLandUses: [],
    downstreamBmpId: null,
    projectId: 'project',
    watershedId: null,
    ...fields,
  };
}

export function calculateCredits(bmps, date) {
  const network = createDrainageNetwork<any>(bmps, FACTORS);
  return routeLoads(network, (bmp) => isInService(bmp, date)).creditsByBmpId;
}

/** Acyclic networks in which a BMP may drain a smaller area than the BMPs upstream of it. */
export const bmpsArbitrary = fc
  .array(
    fc.record({
      bmpTypeId: fc.constantFrom('bio', 'pond'),
      status: fc.constantFrom('installed', 'installed', 'installed', 'planned', 'removed'),
      drainageAcres: fc.integer({ min: 1, max: 80 }).map((quarterCount) => quarterCount / 4),
      landUse: fc.option(fc.constant('Residential'), { freq: 10 }),
      watershedId: fc.constantFrom('north', 'south'),
      downstreamOffset: fc.integer({ min: 1, max: 4 }),
    }),
    { minLength: 1, maxLength: 10 },
  )
  .map((items) =>
    items.map(({ downstreamOffset, ...fields }, index) => {
      const downstreamIndex = index + downstreamOffset;
      const downstreamBmpId = downstreamIndex < items.length ? `bmp-${downstreamIndex}` : null;
      return createBmp(`bmp-${index}`, { ...fields, downstreamBmpId });
    }),
  );

/** Networks in which each drainage area includes the areas upstream. */
export const consistentBmpsArbitrary = bmpsArbitrary.map((inputs) => {
  const bmps = inputs.map((bmp) => ({ ...bmp, landUse: 'Residential' }));
  for (const bmp of bmps) {
    const downstreamBmp = bmps.find(({ id }) => id === bmp.downstreamBmpId);
    if (downstreamBmp) downstreamBmp.drainageAcres += bmp.drainageAcres;
  }
  return bmps;
});
