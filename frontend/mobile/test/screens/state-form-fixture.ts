/** A state's form of 7 sections and 38 items. Each object holds the editor's inputs by label. */

export const SECTIONS: Record<string, string[]> = {
  Records: [
    'Permit is posted',
    'Approved plan is on site',
    'Self-inspections are current',
    'Date of the last self-inspection',
    'Rain gauge is in place',
  ],
  Perimeter: [
    'Silt fence is intact',
    'Length of damaged fence',
    'Entrance is stabilized',
    'Streets are clean',
    'Buffers are marked',
    'Inlets are protected',
  ],
  Stabilization: [
    'Vegetative cover',
    'Idle soil is mulched',
    'Stockpiles are covered',
    'Slopes are free of gullies',
    'Channels are lined',
    'Dust is controlled',
  ],
  Housekeeping: [
    'Washout is contained',
    'Fuel has containment',
    'Spill kit is stocked',
    'Trash is collected',
    'Toilets are anchored',
  ],
  Discharge: [
    'Appearance of discharge',
    'Source of the sheen',
    'pH of discharge',
    'Outfalls are stable',
    'Dewatering is filtered',
    'Stream is free of sediment',
  ],
  'Every BMP': [
    'Inflow is clear',
    'Outlet is clear',
    'Sediment depth',
    'Cleanout is scheduled',
    'Access is open',
  ],
  Ponds: [
    'Embankment is sound',
    'Riser is intact',
    'Trash rack is clear',
    'Spillway is clear',
    'Pond drains in time',
  ],
};

export const ITEM_INPUTS: Record<string, Record<string, string | boolean>> = {
  'Permit is posted': { 'Allow N/A': false, 'Regulation reference': 'Part II.C' },
  'Date of the last self-inspection': {
    'Answer type': 'Text',
    'Depends on': 'Self-inspections are current',
    'Ask when the answer is': 'Fail',
  },
  'Silt fence is intact': {
    Guidance: 'Walk the whole downhill edge.',
    Critical: true,
    'Require a photo': true,
    'Require a note': true,
    'Corrective action': 'Replace the fence.',
    'Days to fix': '2',
  },
  'Length of damaged fence': {
    'Answer type': 'Number',
    Unit: 'ft',
    'Depends on': 'Silt fence is intact',
    'Ask when the answer is': 'Fail',
  },
  'Vegetative cover': { 'Answer type': 'Number', Unit: '%', 'Lower limit': '70' },
  'Appearance of discharge': {
    'Answer type': 'Choice',
    'Option 1': 'Clear',
    'Option 2': 'Oily',
    'Option 2 fails': true,
  },
  'Source of the sheen': {
    'Answer type': 'Text',
    'Depends on': 'Appearance of discharge',
    'Ask when the answer is': 'Oily',
  },
  'pH of discharge': { 'Answer type': 'Number', 'Lower limit': '6.5', 'Upper limit': '8.5' },
  'Sediment depth': { 'Answer type': 'Number', Unit: 'in', 'Upper limit': '6' },
  'Cleanout is scheduled': { 'Depends on': 'Sediment depth', 'Ask when the answer is': 'Fail' },
};
