import { describeInspectedBmps } from '@siltline/domain/checklists';
import { formatTimestamp } from '@siltline/domain/dates';
import type { Inspection } from '@siltline/domain/schemas';
import { joinDetails } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Notice } from '../../../components';
import { useAppNavigation } from '../../../navigation/param-list';
import { useRecord, useSettings } from '../../../sync';
import { useOwnDrafts } from '../use-own-drafts';

const MAX_NOTICE_COUNT = 3;

function DraftNotice({ draft }: { draft: Inspection }): ReactElement {
  const navigation = useAppNavigation();
  const { timeZone } = useSettings();
  const template = useRecord('template-versions', draft.templateVersionId);
  return (
    <Notice
      title="You have a draft at this project"
      message={joinDetails(
        template?.name,
        describeInspectedBmps(draft, 2),
        formatTimestamp(draft.date, timeZone),
      )}
      action={{
        label: 'Resume draft',
        onPress: () => navigation.replace('InspectionForm', { id: draft.id }),
      }}
    />
  );
}

export function DraftNotices({ projectId }: { projectId: string | null }): ReactElement[] {
  return useOwnDrafts()
    .filter((draft) => draft.projectId === projectId)
    .slice(0, MAX_NOTICE_COUNT)
    .map((draft) => <DraftNotice key={draft.id} draft={draft} />);
}
