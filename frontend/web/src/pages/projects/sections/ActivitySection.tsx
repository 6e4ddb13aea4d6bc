import { buildActivityFeed } from '@siltline/domain/projects';
import type { ReactElement } from 'react';
import {
  ActivityList,
  Card,
  Form,
  QueryState,
  SubmitButton,
  TextAreaField,
  useAllRecords,
  useRecordForm,
} from '../../../components';
import { useProject } from '../use-project';

export function ActivitySection(): ReactElement {
  const project = useProject();
  const query = { projectId: project.id };
  const commentsQuery = useAllRecords('comments', query);
  const entriesQuery = useAllRecords('activity-entries', query);
  const form = useRecordForm('comments', { initialValues: query });
  return (
    <Card className="max-w-3xl">
      <Form form={form} className="mb-5 border-b pb-5">
        <TextAreaField
          name="text"
          label="Comment"
          rows={2}
          placeholder="Write a note for everyone on this project"
        />
        <SubmitButton form={form} className="self-end">
          Post comment
        </SubmitButton>
      </Form>
      <QueryState query={commentsQuery}>
        {(comments) => (
          <QueryState query={entriesQuery}>
            {(entries) => <ActivityList items={buildActivityFeed(comments, entries)} />}
          </QueryState>
        )}
      </QueryState>
    </Card>
  );
}
