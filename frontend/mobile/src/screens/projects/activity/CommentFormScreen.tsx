import type { ReactElement } from 'react';
import { Card, RecordFormScreen, TextField, useRecordForm } from '../../../components';
import type { ScreenProps } from '../../../navigation/param-list';

export function CommentFormScreen({ route }: ScreenProps<'CommentForm'>): ReactElement {
  const form = useRecordForm('comments', route.params);
  return (
    <RecordFormScreen form={form}>
      <Card>
        <TextField name="text" label="Comment" multiline />
      </Card>
    </RecordFormScreen>
  );
}
