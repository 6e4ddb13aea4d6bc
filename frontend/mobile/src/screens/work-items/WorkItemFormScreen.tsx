import { formatTimestamp } from '@siltline/domain/dates';
import { WORK_ITEM_STATUSES } from '@siltline/domain/schemas';
import type { WorkItem } from '@siltline/domain/schemas';
import { createEnumOptions } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Card,
  ContactField,
  DateField,
  DetailRow,
  PhotoField,
  RecordField,
  RecordFormScreen,
  TextField,
  useRecordForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useRecord, useSettings } from '../../sync';
import { ContactActions } from '../contacts/ContactActions';
import { ChipField } from '../inspections/ChipInput';
import { useProjectBmpChoices } from '../inspections/use-project-bmp-choices';

function OriginCard({ workItem }: { workItem: WorkItem }): ReactElement {
  const { projectId, inspectionId, createdAt, closedAt } = workItem;
  const openRecord = useOpenRecord();
  const { timeZone } = useSettings();
  const project = useRecord('projects', projectId);
  const author = useRecord('users', workItem.createdBy);
  return (
    <Card>
      <DetailRow
        label="Project"
        value={project?.name}
        onPress={() => openRecord('projects', projectId)}
      />
      {inspectionId !== null && (
        <DetailRow
          label="Inspection"
          value="Open inspection"
          onPress={() => openRecord('inspections', inspectionId)}
        />
      )}
      <DetailRow label="Raised" value={formatTimestamp(createdAt, timeZone)} />
      <DetailRow label="Raised by" value={author?.displayName} />
      {closedAt !== null && (
        <DetailRow label="Closed" value={formatTimestamp(closedAt, timeZone)} />
      )}
    </Card>
  );
}

export function WorkItemFormScreen({ route }: ScreenProps<'WorkItemForm'>): ReactElement {
  const form = useRecordForm('work-items', route.params);
  const [projectId, assigneeId, status] = useWatch({
    control: form.control,
    name: ['projectId', 'assigneeContactId', 'status'],
  });
  const assignee = useRecord('contacts', assigneeId);
  const bmpChoices = useProjectBmpChoices(projectId);
  return (
    <RecordFormScreen form={form}>
      <Card>
        {form.isNew && !route.params.initialValues?.projectId && (
          <RecordField name="projectId" label="Project" resource="projects" />
        )}
        <TextField name="description" label="Description" multiline />
        <ChipField name="status" label="Status" options={createEnumOptions(WORK_ITEM_STATUSES)} />
        {(!form.isNew || status !== 'open') && (
          <PhotoField
            form={form}
            parentType="work_item"
            label="Closing photo"
            hint="Verifying needs a photo of the finished work."
          />
        )}
      </Card>
      <Card>
        <RecordField {...bmpChoices} name="bmpId" label="BMP" placeholder="No BMP" isOptional />
        <DateField name="dueDate" label="Due date" />
        <ContactField name="assigneeContactId" label="Assigned to" isOptional />
        {assignee && <ContactActions contact={assignee} />}
      </Card>
      {form.record && <OriginCard workItem={form.record} />}
    </RecordFormScreen>
  );
}
