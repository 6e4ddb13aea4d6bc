import type { ProjectStatus } from '@siltline/domain/schemas';

export type ProjectKind = 'residential' | 'commercial' | 'civic' | 'road';

interface KindProfile {
  acresRange: [minimum: number, maximum: number];
  landUses: string[];
  ownership: 'public' | 'private';
}

export const KIND_PROFILES: Record<ProjectKind, KindProfile> = {
  residential: {
    acresRange: [7, 26],
    landUses: ['Medium-density mixed', 'Low-density mixed'],
    ownership: 'private',
  },
  commercial: { acresRange: [2.5, 11], landUses: ['High-density mixed'], ownership: 'private' },
  civic: { acresRange: [3, 14], landUses: ['Medium-density mixed'], ownership: 'public' },
  road: { acresRange: [2, 6], landUses: ['Roadway'], ownership: 'public' },
};

export type ProjectRow = [
  name: string,
  kind: ProjectKind,
  street: string,
  status: ProjectStatus,
  daysInStatus: number,
];

/** Projects that were built before the timeline starts are entered on its first day. */
export const PROJECT_ROWS: ProjectRow[] = [
  ['Alder Falls Town Hall', 'civic', 'Main Street', 'closed', 2600],
  ['Tanyard Square', 'commercial', 'Tanyard Road', 'closed', 2100],
  ['Foxglove Meadows', 'residential', 'Foxglove Lane', 'closed', 1700],
  ['Heron Creek Middle School', 'civic', 'Schoolhouse Road', 'closed', 1400],
  ['Quarry Ridge Estates', 'residential', 'Quarry Ridge Drive', 'post_construction', 1620],
  ['Piedmont Farm Supply', 'commercial', 'Depot Street', 'post_construction', 1480],
  ['Veterans Memorial Park', 'civic', 'Park Avenue', 'post_construction', 1330],
  ['Sycamore Court Apartments', 'residential', 'Sycamore Court', 'post_construction', 1210],
  ['Depot Street Parking Lot', 'road', 'Depot Street', 'closed', 330],
  ['Blue Ridge Veterinary Clinic', 'commercial', 'Old Turnpike Road', 'closed', 120],
  ['Millrace Townhomes', 'residential', 'Millrace Way', 'post_construction', 720],
  ['Fire Station 2', 'civic', 'Orchard Road', 'post_construction', 660],
  ['Harvest Market', 'commercial', 'Commerce Drive', 'post_construction', 590],
  ['Orchard Hill, Phase 1', 'residential', 'Winesap Drive', 'post_construction', 520],
  ['Main Street Green Retrofit', 'road', 'Main Street', 'post_construction', 450],
  ['Cedar Lane Self Storage', 'commercial', 'Cedar Lane', 'post_construction', 380],
  ['Alder Falls Public Library', 'civic', 'Church Street', 'post_construction', 315],
  ['Kingfisher Landing', 'residential', 'Kingfisher Way', 'post_construction', 240],
  ['Old Turnpike Medical Offices', 'commercial', 'Old Turnpike Road', 'post_construction', 160],
  ['Laurel Springs Senior Living', 'residential', 'Laurel Springs Road', 'post_construction', 70],
  ['Commerce Drive Extension', 'road', 'Commerce Drive', 'stabilized', 44],
  ['Three Oaks Brewing', 'commercial', 'Foundry Street', 'stabilized', 27],
  ['Chestnut Grove Cottages', 'residential', 'Chestnut Grove Road', 'stabilized', 9],
  ['Orchard Hill, Phase 2', 'residential', 'Pippin Court', 'active_construction', 290],
  ['Alder Run Elementary Addition', 'civic', 'Schoolhouse Road', 'active_construction', 235],
  ['Foundry Street Lofts', 'commercial', 'Foundry Street', 'active_construction', 200],
  ['Brookside Commons', 'residential', 'Brookside Drive', 'active_construction', 170],
  ['Gateway Logistics Center', 'commercial', 'Gateway Boulevard', 'active_construction', 135],
  ['Tanyard Road Widening', 'road', 'Tanyard Road', 'active_construction', 104],
  ['Heron Creek Athletic Fields', 'civic', 'Heron Creek Road', 'active_construction', 76],
  ['Whetstone Farm Subdivision', 'residential', 'Whetstone Road', 'active_construction', 48],
  ['Stonebridge Credit Union', 'commercial', 'Main Street', 'active_construction', 25],
  ['Juniper Row', 'residential', 'Juniper Street', 'approved', 31],
  ['Public Works Salt Storage and Vehicle Wash Facility', 'civic', 'Landfill Road', 'approved', 12],
  ['Falls Overlook Hotel', 'commercial', 'Overlook Drive', 'in_review', 47],
  ['Orchard Hill, Phase 3', 'residential', 'Stayman Street', 'in_review', 29],
  ['Alder Run Greenway', 'road', 'Water Street', 'in_review', 8],
  ['Cedar Lane Car Wash', 'commercial', 'Cedar Lane', 'submitted', 6],
  ['Wren Hollow', 'residential', 'Wren Hollow Road', 'submitted', 3],
  ['Church Street Sidewalks', 'road', 'Church Street', 'submitted', 1],
];
