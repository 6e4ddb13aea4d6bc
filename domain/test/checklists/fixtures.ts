import { buildQuestionGroups, listQuestions } from '../../src/checklists';

export const FENCE = { key: 'fence', text: 'Silt fence is intact' };
export const INLET = { key: 'inlet', text: 'Inlets are protected' };
export const DEPTH = {
  key: 'depth',
  text: 'Sediment depth',
  answerType: 'number',
  unit: 'in',
  minimum: 0,
  maximum: 6,
};
export const EROSION = {
  key: 'erosion',
  text: 'Erosion',
  answerType: 'choice',
  options: [
    { label: 'None', fails: false },
    { label: 'Gullies', fails: true },
  ],
};
export const REMARKS = { key: 'remarks', text: 'Remarks', answerType: 'text' };
export const OUTLET = { key: 'outlet', text: 'Outlet is clear', sectionKey: 'bmp' };

export const BMP_SECTION = { key: 'bmp', title: 'Structure', repeatsPerBmp: true };
export const POND = { id: 'pond', name: 'North pond', bmpTypeId: 'wet' };
export const SWALE = { id: 'swale', name: 'East swale', bmpTypeId: 'dry' };

export function createResponses(responses) {
  return responses.map((response) => ({ answer: null, note: '', photoIds: [], ...response }));
}

export function createGroups(
  items,
  responses: object[] = [],
  { sections = [BMP_SECTION], inspectedBmps = [POND, SWALE] }: any = {},
) {
  return buildQuestionGroups(
    { items, sections },
    { responses: createResponses(responses), inspectedBmps },
  );
}

export function createQuestions(...parameters: Parameters<typeof createGroups>) {
  return listQuestions(createGroups(...parameters));
}

export function createQuestion(item, response = {}) {
  return createQuestions([item], [{ key: item.key, ...response }])[0];
}
