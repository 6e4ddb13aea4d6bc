import type { PhotoSubject } from './drawings';

interface Finding {
  failureProbability: number;
  note: string;
  photoSubject?: PhotoSubject;
}

/** How the starter checklists' items fail. An item that is not listed always passes. */
export const FINDINGS_BY_ITEM_KEY: Record<string, Finding> = {
  'site-self-inspections': {
    failureProbability: 0.03,
    note: 'No entries in the log for the last three weeks.',
  },
  'site-perimeter': {
    failureProbability: 0.08,
    note: 'About 20 feet of silt fence is down at the low corner.',
    photoSubject: 'siltFence',
  },
  'site-entrance': {
    failureProbability: 0.05,
    note: 'The stone is packed with mud, and trucks are tracking it onto the road.',
    photoSubject: 'entrance',
  },
  'site-inlets': {
    failureProbability: 0.04,
    note: 'The filter sock at the curb inlet is buried in sediment.',
    photoSubject: 'inlet',
  },
  'site-basin-fill': {
    failureProbability: 0.02,
    note: 'Sediment is above the cleanout mark.',
    photoSubject: 'pond',
  },
  'site-idle-soil': {
    failureProbability: 0.03,
    note: 'The rear pad has been bare for more than 14 days.',
  },
  'site-slopes': {
    failureProbability: 0.015,
    note: 'Gullies up to a foot deep on the fill slope.',
  },
  'site-stockpiles': {
    failureProbability: 0.04,
    note: 'The topsoil stockpile has no barrier on its downhill side.',
  },
  'site-washout': { failureProbability: 0.02, note: 'The washout is full and its liner is torn.' },
  'site-off-site-sediment': {
    failureProbability: 0.045,
    note: 'Sediment passed the perimeter in the last storm.',
    photoSubject: 'siltFence',
  },
  'maintenance-records': {
    failureProbability: 0.08,
    note: 'The owner could not show records for the past year.',
  },
  'maintenance-inlet': {
    failureProbability: 0.08,
    note: 'Leaves and grit block more than half of the inlet.',
    photoSubject: 'inlet',
  },
  'maintenance-sediment-depth': {
    failureProbability: 0.06,
    note: 'A fan of sediment has built up below the inlet.',
    photoSubject: 'pond',
  },
  'maintenance-drawdown': {
    failureProbability: 0.03,
    note: 'Water is still standing four days after rain.',
    photoSubject: 'pond',
  },
  'maintenance-vegetation': {
    failureProbability: 0.05,
    note: 'Less than half of the approved planting remains.',
  },
  'maintenance-structure': {
    failureProbability: 0.02,
    note: 'Seepage and burrows beside the outlet pipe.',
    photoSubject: 'pond',
  },
  'final-temporary-controls': {
    failureProbability: 0.25,
    note: 'Silt fence remains along the rear lot line.',
  },
  'final-as-built': {
    failureProbability: 0.2,
    note: 'The engineer has not sent the as-built survey.',
  },
  'complaint-controls': {
    failureProbability: 0.7,
    note: 'The controls nearest the street were overtopped.',
    photoSubject: 'siltFence',
  },
};

/** Some sites fail one of these on most visits. */
export const RECURRING_ITEM_KEYS = [
  'site-perimeter',
  null,
  'site-entrance',
  null,
  null,
  'site-inlets',
  null,
];

export const TEXT_ANSWERS_BY_ITEM_KEY: Record<string, string> = {
  'site-off-site-extent': 'Into the roadside ditch, for about 60 feet.',
  'complaint-notified': 'The site superintendent and the resident who called.',
};
