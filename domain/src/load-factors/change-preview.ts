import { z } from 'zod';
import { createDrainageNetwork, isInService, sumCredits } from '../credits';
import type { CreditInputs, PollutantTotals } from '../credits';
import { selectConnectedBmps } from '../bmps';
import type { CalendarDate } from '../dates';
import { POLLUTANTS, createLoadFactors, roundLoadLb, subtractRoundedLoads } from '../loads';
import type { LoadFactors, Pollutant } from '../loads';
import { countDaysUntilDue } from '../maintenance';
import type { MaintenanceInputs } from '../maintenance';
import { bmpTypeSchema, idSchema, loadingRateSchema } from '../schemas';
import type { BmpType, LoadingRate } from '../schemas';
import { normalizeText } from '../text';

/** The values that a BMP type or loading rate is about to get. `id` is absent for a new one. */
export const factorChangeSchema = z.discriminatedUnion(
  'resource',
  [
    z.object({ resource: z.literal('bmp-types'), id: idSchema.optional(), values: bmpTypeSchema }),
    z.object({
      resource: z.literal('loading-rates'),
      id: idSchema.optional(),
      values: loadingRateSchema,
    }),
  ],
  'Choose bmp-types or loading-rates.',
);

export type FactorChange = z.output<typeof factorChangeSchema>;

type PreviewBmp = CreditInputs & MaintenanceInputs;

export interface PreviewInputs {
  bmps: readonly PreviewBmp[];
  bmpTypes: readonly BmpType[];
  loadingRates: readonly LoadingRate[];
  today: CalendarDate;
}

export interface FactorChangePreview {
  /** The BMPs of this type or with this land use, in any status. */
  affectedBmpCount: number;
  /** The organization's credited lb/yr today. `changeLb` is the difference of the rounded totals. */
  totals: { label: Pollutant['label']; beforeLb: number; afterLb: number; changeLb: number }[];
  /** How many more BMPs in service would have an unknown credit. Negative for fewer. */
  unknownCountChange: number;
  /** How many more BMPs would be overdue for inspection. Negative for fewer. */
  overdueCountChange: number;
}

function applyChange(
  { bmps, bmpTypes, loadingRates }: PreviewInputs,
  { resource, id, values }: FactorChange,
): { factors: LoadFactors; affectedBmps: PreviewBmp[] } {
  if (resource === 'bmp-types') {
    const changedTypes = bmpTypes.map((bmpType) =>
      bmpType.id === id ? { ...bmpType, ...values } : bmpType,
    );
    return {
      factors: createLoadFactors(changedTypes, loadingRates),
      affectedBmps: bmps.filter((bmp) => bmp.bmpTypeId === id),
    };
  }
  // BMPs follow a renamed land use, so the new rates apply under both names.
  const previousLandUse = loadingRates.find((rate) => rate.id === id)?.landUse ?? values.landUse;
  const landUses = [previousLandUse, values.landUse].map(normalizeText);
  const changedRates = landUses.map((landUse) => ({ ...values, landUse }));
  return {
    factors: createLoadFactors(bmpTypes, [
      ...changedRates,
      ...loadingRates.filter((rate) => rate.id !== id),
    ]),
    affectedBmps: bmps.filter((bmp) =>
      [bmp, ...bmp.additionalLandUses].some(({ landUse }) =>
        landUses.includes(normalizeText(landUse ?? '')),
      ),
    ),
  };
}

export function previewFactorChange(
  inputs: PreviewInputs,
  change: FactorChange,
): FactorChangePreview {
  const { bmps, today } = inputs;
  const currentFactors = createLoadFactors(inputs.bmpTypes, inputs.loadingRates);
  const { factors: changedFactors, affectedBmps } = applyChange(inputs, change);

  const sumGroupCredits = (group: readonly PreviewBmp[], factors: LoadFactors): PollutantTotals =>
    sumCredits(createDrainageNetwork(group, factors), (bmp) => isInService(bmp, today));
  const countOverdue = (factors: LoadFactors): number =>
    affectedBmps.filter((bmp) => (countDaysUntilDue(bmp, factors, today) ?? 0) < 0).length;

  // Only the series that hold an affected BMP are calculated twice.
  const connectedBmps = new Set(
    selectConnectedBmps(
      bmps,
      affectedBmps.map((bmp) => bmp.id),
    ),
  );
  const others = sumGroupCredits(
    bmps.filter((bmp) => !connectedBmps.has(bmp)),
    currentFactors,
  );
  const before = sumGroupCredits([...connectedBmps], currentFactors);
  const after = sumGroupCredits([...connectedBmps], changedFactors);
  return {
    affectedBmpCount: affectedBmps.length,
    totals: POLLUTANTS.map(({ key, label }) => {
      const beforeLb = before.totalLb[key] + others.totalLb[key];
      const afterLb = after.totalLb[key] + others.totalLb[key];
      return {
        label,
        beforeLb: roundLoadLb(beforeLb),
        afterLb: roundLoadLb(afterLb),
        changeLb: roundLoadLb(subtractRoundedLoads(afterLb, beforeLb)),
      };
    }),
    unknownCountChange: after.unknownCount - before.unknownCount,
    overdueCountChange: countOverdue(changedFactors) - countOverdue(currentFactors),
  };
}
