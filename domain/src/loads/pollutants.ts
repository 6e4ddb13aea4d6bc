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
