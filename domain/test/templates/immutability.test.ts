import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { buildQuestionGroups, describeAnswer, listQuestions } from '../../src/checklists';
import { DomainError } from '../../src/errors';
import {
  createEditDraft,
  createPasteForm,
  createRowForm,
  createSaveValues,
  duplicateRow,
  getTemplateContent,
  hasSameContent,
  listOutlineRows,
  moveRow,
  removeRow,
} from '../../src/templates';
import { createTestOrganization } from '../organization';
import { CONTENT, POND, SWALE, addBmpTypes, submitForm } from './fixtures';

const FORM_VALUES = [
  { text: 'Reworded', title: 'Retitled' },
  { answerType: 'number', minimum: '10', maximum: '20', repeatsPerBmp: true },
  { answerType: 'text', repeatsPerBmp: false },
  {
    answerType: 'choice',
    options: [
      { label: 'Turbid', fails: false, originalLabel: 'Muddy' },
      { label: 'Clear', fails: true, originalLabel: 'Clear' },
    ],
  },
  { allowsNotApplicable: false, requiresPhotoOnFail: true, bmpTypeIds: [SWALE.id] },
  { condition: { itemKey: 'permit', equals: 'fail' } },
];

/** Each takes the current content, one of its rows, an arbitrary number and the stored versions. */
const EDITS = {
  move: (content, row, number) => moveRow(content, row, number % 10),
  remove: (content, row) => removeRow(content, row),
  duplicate: (content, row) => duplicateRow(content, row, randomUUID),
  edit: (content, row, number) =>
    submitForm(content, createRowForm(row), FORM_VALUES[number % FORM_VALUES.length]),
  paste: (content, row) =>
    submitForm(content, createPasteForm(row.section?.key), { lines: 'A\nB' }),
  certify: (content, _row, number) => ({
    ...content,
    name: `Name ${number}`,
    certificationStatement: 'True.',
  }),
  restore: (_content, _row, number, versions) =>
    getTemplateContent(versions[number % versions.length]),
};

const stepArbitrary = fc.record({
  edit: fc.constantFrom(...Object.keys(EDITS)),
  rowIndex: fc.nat(100),
  number: fc.nat(100),
  active: fc.boolean(),
});

async function createInspection(organization, status) {
  addBmpTypes(organization.repository);
  const { id: templateId } = await organization.createRecord('templates', CONTENT);
  const { id: projectId } = await organization.createProject();
  const { id: bmpId } = await organization.createRecord('bmps', {
    projectId,
    name: 'Pond 1',
    bmpTypeId: POND.id,
  });
  return organization.createRecord('inspections', {
    projectId,
    templateId,
    status,
    bmpIds: [bmpId],
    result: 'non_compliant',
    responses: [
      { key: 'permit', answer: 'na' },
      { key: 'fence', answer: 'fail' },
      { key: 'runoff', value: 'Muddy' },
      { key: 'source', value: 'Stockpile' },
      { key: 'depth', bmpId, value: 14 },
      { key: 'cleanout', bmpId, answer: 'pass' },
    ],
  });
}

function readInspection({ getRecord }, id) {
  const inspection = getRecord('inspections', id);
  const version = getRecord('template-versions', inspection.templateVersionId);
  return JSON.parse(JSON.stringify({ version, groups: buildQuestionGroups(version, inspection) }));
}

async function applyStep({ getRecord, updateRecord, repository }, templateId, step) {
  const template = getRecord('templates', templateId);
  const draft = createEditDraft(template);
  const rows = listOutlineRows(template);
  const versions = repository.listRecords('template-versions');
  try {
    const content = EDITS[step.edit](
      draft.content,
      rows[step.rowIndex % rows.length],
      step.number,
      versions,
    );
    const { changes, baseValues } = createSaveValues(
      { ...draft, content },
      { name: content.name, versionNote: '' },
    );
    const { record } = await updateRecord(
      'templates',
      templateId,
      { ...changes, active: step.active },
      { baseValues },
    );
    // The comparison that the editor shows agrees with the server on what a change is.
    expect(record.version - template.version).toBe(hasSameContent(template, content) ? 0 : 1);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
  }
}

it('reads an earlier inspection the same after any sequence of template edits', async () => {
  let versionCount = 0;
  const property = fc.asyncProperty(
    fc.constantFrom('draft', 'submitted'),
    fc.array(stepArbitrary, { minLength: 1, maxLength: 20, size: 'max' }),
    async (status, steps) => {
      const organization = createTestOrganization();
      const { id, templateId } = await createInspection(organization, status);
      const expectedReading = readInspection(organization, id);

      for (const step of steps) await applyStep(organization, templateId, step);

      expect(readInspection(organization, id)).toEqual(expectedReading);
      if (status === 'draft')
        await organization.updateRecord('inspections', id, { status: 'submitted' });
      expect(listQuestions(readInspection(organization, id).groups).map(describeAnswer)).toEqual([
        'N/A',
        'Fail',
        'Fail: Muddy',
        'Stockpile',
        'Fail: 14 in',
        'Pass',
      ]);
      versionCount += organization.getRecord('templates', templateId).version;
    },
  );

  await fc.assert(property, { seed: 3, numRuns: 100 });

  // Refused edits change nothing, so the property would also hold if all were refused.
  expect(versionCount).toBeGreaterThan(500);
});
