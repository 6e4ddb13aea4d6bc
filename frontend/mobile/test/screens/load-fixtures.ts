import { createOffice } from '../support';
import type { ApiKind } from '../support';

/** An office with the project "Oak Ridge", the type "Bioretention" and the land use "Residential". */
export async function createOfficeWithFactors(apiKind?: ApiKind) {
  const office = await createOffice(apiKind);
  const project = await office.createProject();
  const bmpType = await office.createRecord('bmp-types', {
    name: 'Bioretention',
    removalSedimentPct: 85,
    removalNPct: 40,
    removalPPct: 60,
    defaultMaintenanceIntervalDays: 365,
  });
  await office.createRecord('loading-rates', {
    landUse: 'Residential',
    sedimentLbAcYr: 800,
    nLbAcYr: 12,
    pLbAcYr: 1.6,
  });

  function createBmp(name: string, values = {}) {
    return office.createRecord('bmps', {
      name,
      projectId: project.id,
      bmpTypeId: bmpType.id,
      status: 'installed',
      drainageAcres: 2,
      landUse: 'Residential',
      ...values,
    });
  }

  return { ...office, project, createBmp };
}
