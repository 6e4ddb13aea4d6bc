import { getPdfFileName } from '@siltline/domain/checklists';
import type { InspectionContent } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button, showErrorToast, showToast } from '../../../components';
import { useDependencies } from '../../../dependencies';
import { useAccount, useRecord, useSettings } from '../../../sync';

interface SharePdfButtonProps {
  inspectionId: string;
  content: InspectionContent;
  submissionNumber?: number;
}

export function SharePdfButton({
  inspectionId,
  content,
  submissionNumber,
}: SharePdfButtonProps): ReactElement {
  const { api, store, syncNow } = useAccount();
  const { sharing } = useDependencies();
  const { timeZone } = useSettings();
  const permitNo = useRecord('projects', content.projectId)?.permitNo;
  const [isSharing, setIsSharing] = useState(false);

  async function sharePdf(): Promise<void> {
    // The server renders its own copy, which must not be older than what the user sees.
    if (store.getState().unsyncedItems.length > 0) await syncNow();
    if (store.getState().syncStatesById.has(inspectionId)) {
      return showToast('The PDF is ready once this inspection has synced.', 'info');
    }
    const { bytes } = await api.requestBinary({
      path: `/inspections/${inspectionId}/pdf`,
      query: { submissionNumber },
    });
    const fileName = getPdfFileName(content, { permitNo, timeZone, submissionNumber });
    await sharing.shareContent({ fileName, contentType: 'application/pdf', content: bytes });
  }

  async function startSharing(): Promise<void> {
    setIsSharing(true);
    await sharePdf().catch(showErrorToast);
    setIsSharing(false);
  }

  return (
    <Button icon="share-outline" label="Share PDF" isLoading={isSharing} onPress={startSharing} />
  );
}
