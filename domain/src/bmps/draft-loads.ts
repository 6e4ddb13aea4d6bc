import { POLLUTANTS, explainLoads, sumAdditionalAcres } from '../loads';
import type { LoadExplanation, LoadFactors, LoadInputs } from '../loads';
import { bmpSchema } from '../schemas';

const drainageAreaSchema = bmpSchema.pick({
  drainageAcres: true,
  landUse: true,
  additionalLandUses: true,
});

function createUnknownLoads(reason: string): LoadExplanation {
  return {
    lines: POLLUTANTS.map(({ label }) => ({ label, loadLb: null, formula: null })),
    missingInputs: [reason],
  };
}

/** `explainLoads` for a form that is being filled in, whose values may be incomplete text. */
export function explainDraftLoads(
  values: Partial<Record<keyof LoadInputs, unknown>>,
  factors: LoadFactors,
): LoadExplanation {
  const { data: area, error } = drainageAreaSchema.safeParse(values);
  if (!area) {
    return createUnknownLoads(
      error.issues.some(({ path }) => path[0] === 'drainageAcres')
        ? 'The drainage area is not a valid number of acres.'
        : 'Each additional land use needs a name and its acres.',
    );
  }
  if (area.drainageAcres !== null && sumAdditionalAcres(area).gt(area.drainageAcres)) {
    return createUnknownLoads('The additional land uses are larger than the drainage area.');
  }
  return explainLoads({ ...area, bmpTypeId: String(values.bmpTypeId) }, factors);
}
