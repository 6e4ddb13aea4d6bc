import type { FixedPoint } from './fixed-point';

/** The three pollutants, with the record fields that hold each one's inputs and results. */
export const POLLUTANTS = [
  {
    key: 'sediment',
    label: 'Sediment',
    rateField: 'sedimentLbAcYr',
    removalField: 'removalSedimentPct',
    loadField: 'loadSedimentLb',
    targetField: 'targetSedimentLb',
  },
  {
    key: 'nitrogen',
    label: 'Nitrogen',
    rateField: 'nLbAcYr',
    removalField: 'removalNPct',
    loadField: 'loadNLb',
    targetField: 'targetNLb',
  },
  {
    key: 'phosphorus',
    label: 'Phosphorus',
    rateField: 'pLbAcYr',
    removalField: 'removalPPct',
    loadField: 'loadPLb',
    targetField: 'targetPLb',
  },
] as const;

export type Pollutant = (typeof POLLUTANTS)[number];
export type ByPollutant<Value> = Record<Pollutant['key'], Value>;

/** An exact amount of each pollutant, usually in lb/yr. `null` means unknown. */
export type PollutantAmounts = ByPollutant<FixedPoint | null>;

export function mapPollutants<Value>(
  getValue: (pollutant: Pollutant) => Value,
): ByPollutant<Value> {
  return {
    sediment: getValue(POLLUTANTS[0]),
    nitrogen: getValue(POLLUTANTS[1]),
    phosphorus: getValue(POLLUTANTS[2]),
  };
}

/** Faster than `mapPollutants`, whose callback reads fields by a variable key. */
export function combineByPollutant<First, Second, Value>(
  first: ByPollutant<First>,
  second: ByPollutant<Second>,
  combineValues: (first: First, second: Second) => Value,
): ByPollutant<Value> {
  return {
    sediment: combineValues(first.sediment, second.sediment),
    nitrogen: combineValues(first.nitrogen, second.nitrogen),
    phosphorus: combineValues(first.phosphorus, second.phosphorus),
  };
}
