import { listBlockingRecords } from '@siltline/domain/resources';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  BlockingRecordsDialog,
  Button,
  getErrorMessage,
  showToast,
  useConfirm,
} from '../../components';
import { useAccount } from '../../sync';

export function CloseProjectButton({ projectId }: { projectId: string }): ReactElement {
  const account = useAccount();
  const confirm = useConfirm();
  const [error, setError] = useState<unknown>(null);

  async function closeProject(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Close this project?',
      message: 'Its records stay available, and you can reopen it by changing its status.',
      confirmLabel: 'Close it',
    });
    if (!isConfirmed) return;
    await account
      .updateRecord('projects', projectId, { status: 'closed' })
      .then(() => showToast('Project closed'), setError);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="archive-outline"
        label="Close project"
        onPress={closeProject}
      />
      {error !== null && (
        <BlockingRecordsDialog
          title="This project cannot be closed yet"
          message={getErrorMessage(error)}
          records={listBlockingRecords(error)}
          onDismiss={() => setError(null)}
        />
      )}
    </>
  );
}
