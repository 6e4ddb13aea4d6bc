import { act, createElement } from 'react';
import { create } from 'react-test-renderer';
import {
  SyncContext,
  usePhotoFile,
  useProjectHistory,
  useRecord,
  useRecords,
  useRecordsBy,
  useSettings,
  useSyncState,
  useSyncStatus,
} from '../../src/sync';
import { createAgencyWithPhone } from './agency';

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

/** Returns the hook's result of every render so far. */
async function renderHook(phone, useValue) {
  const results: any[] = [];
  function HookHost() {
    results.push(useValue());
    return null;
  }
  await act(async () =>
    create(createElement(SyncContext, { value: phone.engine }, createElement(HookHost))),
  );
  return results;
}

describe('hooks', () => {
  it('renders only the reader of the inspection when an answer is saved', async () => {
    const { phone, project, draftValues } = await createAgencyWithPhone();
    const { id } = await phone.account.createRecord('inspections', draftValues);
    const inspections = await renderHook(phone, () => useRecord('inspections', id));
    const otherResults = await renderHook(phone, () => [
      useRecords('projects'),
      useRecordsBy('bmps', 'projectId', project.id),
      useSettings(),
      useSyncState(id),
      useSyncStatus(),
    ]);

    await act(() => phone.saveAnswer(id, 'item-0', 'pass'));

    expect(inspections.map(({ responses }) => responses.length)).toEqual([0, 1]);
    expect(otherResults).toHaveLength(1);
  });

  it("shows a status change in the project's activity once it is sent", async () => {
    const { phone, project } = await createAgencyWithPhone('reviewer');
    const results = await renderHook(phone, () => {
      useProjectHistory(project.id);
      return useRecordsBy('activity-entries', 'projectId', project.id);
    });

    await act(() => phone.account.updateRecord('projects', project.id, { status: 'closed' }));
    await act(() => phone.account.syncNow());

    expect(results.at(-1)).toMatchObject([{ details: { newValue: 'closed' } }]);
  });

  it('downloads a photo when the connection returns', async () => {
    const { phone, admin, draftValues, createSignedInPhone } = await createAgencyWithPhone();
    const { id } = await phone.account.createRecord('inspections', draftValues);
    const photo = await phone.addPhoto('inspection', id);
    await phone.account.syncNow();
    const otherPhone = await createSignedInPhone(admin);
    await otherPhone.setOnline(false);
    const results = await renderHook(otherPhone, () => usePhotoFile(photo.id));
    expect(results.at(-1)).toMatchObject({
      uri: null,
      errorMessage: expect.stringContaining('cannot be reached'),
    });

    await act(() => otherPhone.setOnline(true));

    expect(results.at(-1)).toMatchObject({
      uri: expect.stringContaining('file:'),
      errorMessage: null,
    });
  });
});
