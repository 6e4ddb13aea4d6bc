import { formatDate } from '@siltline/domain/dates';
import { getNextRevision } from '@siltline/domain/projects';
import type { Submittal } from '@siltline/domain/schemas';
import { formatCount, joinDetails } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import {
  AppText,
  Badge,
  ListCard,
  ListScreen,
  StatusBadge,
  SyncBadge,
  useCanWrite,
} from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useCurrentUser, useRecord, useRecordsBy, useToday } from '../../sync';

function SubmittalCard({ submittal }: { submittal: Submittal }): ReactElement {
  const openRecord = useOpenRecord();
  const reviewer = useRecord('users', submittal.reviewerId);
  const fileCount = submittal.attachmentUrls.length;
  return (
    <ListCard
      title={`Revision ${submittal.revision}`}
      subtitle={joinDetails(
        `Received ${formatDate(submittal.receivedDate)}`,
        reviewer?.displayName,
      )}
      badges={
        <>
          <StatusBadge status={submittal.decision} />
          {fileCount > 0 && (
            <Badge tone="neutral" icon="attach-outline" label={formatCount(fileCount, 'file')} />
          )}
          <SyncBadge id={submittal.id} />
        </>
      }
      onPress={() => openRecord('submittals', submittal.id)}
    >
      {submittal.comments !== '' && (
        <AppText variant="detail" numberOfLines={3}>
          {submittal.comments}
        </AppText>
      )}
    </ListCard>
  );
}

export function ProjectPlansSection({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const today = useToday();
  const canCreate = useCanWrite('submittals', 'create');
  const submittals = useRecordsBy('submittals', 'projectId', projectId);

  function openForm(): void {
    const revision = getNextRevision(submittals);
    navigation.navigate('SubmittalForm', {
      initialValues: { projectId, revision, receivedDate: today, reviewerId: user.id },
    });
  }

  return (
    <ListScreen
      items={[...submittals].sort((first, second) => second.revision - first.revision)}
      getKey={(submittal) => submittal.id}
      renderItem={(submittal) => <SubmittalCard submittal={submittal} />}
      empty={{
        icon: 'documents-outline',
        title: 'No plans yet',
        message: 'Each submitted revision appears here with its review decision.',
      }}
      action={canCreate ? { label: 'Add plan submittal', onPress: openForm } : undefined}
    />
  );
}
