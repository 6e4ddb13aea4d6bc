import {
  createEditDraft,
  createSaveValues,
  findConflictNotice,
  getTemplateContent,
  removeRow,
  sortVersionsNewestFirst,
} from '../../src/templates';
import { createTestOrganization } from '../organization';
import { CONTENT, addBmpTypes, editRow, getRow } from './fixtures';

async function createTemplate() {
  const organization = createTestOrganization();
  const { repository } = organization;
  addBmpTypes(repository);
  const { id } = await organization.createRecord('templates', { ...CONTENT, versionNote: 'First' });
  let day = 20;
  const listVersions = () => sortVersionsNewestFirst(repository.listRecords('template-versions'));
  const updateTemplate = (changes, options = {}) =>
    organization.updateRecord('templates', id, changes, {
      now: `2026-06-${day++}T12:00:00.000Z`,
      ...options,
    });
  return {
    ...organization,
    listVersions,
    updateTemplate,
    /** Saves `content` as an editor that was opened on version 1 does. */
    saveDraft(content, user?) {
      const draft = { ...createEditDraft(CONTENT), content };
      const { changes, baseValues } = createSaveValues(draft, {
        name: content.name,
        versionNote: '',
      });
      return updateTemplate(changes, { baseValues, user });
    },
    getConflictNotice: () =>
      findConflictNotice(
        listVersions(),
        repository.listRecords('activity-entries'),
        repository.listRecords('users'),
      ),
  };
}

it('gives a version only the note that was sent with it', async () => {
  const { updateTemplate, listVersions } = await createTemplate();

  await updateTemplate({ name: 'Second', versionNote: 'First' });
  await updateTemplate({ name: 'Third' });

  expect(listVersions().map(({ note }) => note)).toEqual(['', 'First', 'First']);
});

it.each([{ ...CONTENT, versionNote: 'Nothing' }, { active: false }])(
  'makes no version without a change of content',
  async (changes) => {
    const { updateTemplate, listVersions } = await createTemplate();

    const { record } = await updateTemplate(changes);

    expect(record).toMatchObject({ version: 1, versionNote: 'First' });
    expect(listVersions()).toHaveLength(1);
  },
);

describe('two administrators who save at once', () => {
  const firstContent = { ...removeRow(CONTENT, getRow(CONTENT, 'BMP')), name: 'Short visit' };
  const secondContent = editRow(CONTENT, 'Depth', { maximum: '6' });

  async function saveBothDrafts() {
    const template = await createTemplate();
    await template.saveDraft(firstContent);
    await template.saveDraft(secondContent, template.addUser('Bo Admin', 'admin'));
    return template;
  }

  it('get two whole versions', async () => {
    const { listVersions } = await saveBothDrafts();

    expect(listVersions().map(getTemplateContent)).toEqual([secondContent, firstContent, CONTENT]);
  });

  it('get a notice until the next version', async () => {
    const { getConflictNotice, updateTemplate } = await saveBothDrafts();
    expect(getConflictNotice()).toContain('Ada Admin saved version 2 while Bo Admin was editing.');

    await updateTemplate({ name: 'Short visit' });

    expect(getConflictNotice()).toBeNull();
  });
});
