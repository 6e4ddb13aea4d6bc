import { formatDate } from '@siltline/domain/dates';
import { isWorkItemOpen } from '@siltline/domain/schemas';
import type { Bmp } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Button, ListRow, RowGroup, StatusBadge } from '../../../components';
import { useAppNavigation } from '../../../navigation/param-list';
import { useOpenRecord } from '../../../navigation/use-open-record';
import { useRecordsBy } from '../../../sync';

export function WorkItemsSection({ bmp }: { bmp: Bmp }): ReactElement {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const workItems = [...useRecordsBy('work-items', 'bmpId', bmp.id)].reverse();
  const openFirst = [
    ...workItems.filter(isWorkItemOpen),
    ...workItems.filter((workItem) => !isWorkItemOpen(workItem)),
  ];
  return (
    <RowGroup title="Work items">
      {openFirst.map(({ id, description, dueDate, status }) => (
        <ListRow
          key={id}
          title={description}
          subtitle={`Due ${formatDate(dueDate)}`}
          badges={<StatusBadge status={status} />}
          onPress={() => openRecord('work-items', id)}
        />
      ))}
      <Button
        variant="text"
        icon="add-outline"
        label="Add work item"
        onPress={() =>
          navigation.navigate('WorkItemForm', {
            initialValues: { projectId: bmp.projectId, bmpId: bmp.id },
          })
        }
      />
    </RowGroup>
  );
}
