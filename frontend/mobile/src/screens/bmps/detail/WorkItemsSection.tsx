import { isWorkItemOpen } from '@siltline/domain/schemas';
import type { Bmp } from '@siltline/domain/schemas';
import { formatCount } from '@siltline/domain/text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { AppText, Button, SectionHeader } from '../../../components';
import { useAppNavigation } from '../../../navigation/param-list';
import { useRecordsBy } from '../../../sync';
import { WorkItemCard } from '../../work-items/WorkItemCard';

export function WorkItemsSection({ bmp }: { bmp: Bmp }): ReactElement {
  const navigation = useAppNavigation();
  const [showsFinished, setShowsFinished] = useState(false);
  const workItems = useRecordsBy('work-items', 'bmpId', bmp.id);
  const openItems = workItems.filter(isWorkItemOpen);
  const finishedItems = workItems.filter((workItem) => !isWorkItemOpen(workItem)).reverse();
  const initialValues = { projectId: bmp.projectId, bmpId: bmp.id };
  return (
    <>
      <SectionHeader
        title="Work items"
        action={{
          label: 'Add work item',
          onPress: () => navigation.navigate('WorkItemForm', { initialValues }),
        }}
      />
      {openItems.length === 0 && (
        <AppText color="secondary" className="mb-1 pl-1">
          No open work items
        </AppText>
      )}
      {[...openItems, ...(showsFinished ? finishedItems : [])].map((workItem) => (
        <WorkItemCard key={workItem.id} workItem={workItem} />
      ))}
      {finishedItems.length > 0 && !showsFinished && (
        <Button
          variant="text"
          label={`Show ${formatCount(finishedItems.length, 'finished work item')}`}
          onPress={() => setShowsFinished(true)}
        />
      )}
    </>
  );
}
