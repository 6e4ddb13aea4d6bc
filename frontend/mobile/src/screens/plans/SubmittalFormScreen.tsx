import { canWrite } from '@siltline/domain/resources';
import { SUBMITTAL_DECISIONS, getPhotoUrl } from '@siltline/domain/schemas';
import type { PhotoRecord, User } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Card,
  DateField,
  EnumField,
  NumberField,
  PhotoField,
  RecordField,
  RecordFormScreen,
  TextField,
  useRecordForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';

function canReviewPlans(user: User): boolean {
  return user.active && canWrite(user.role, 'submittals', 'update');
}

export function SubmittalFormScreen({ route }: ScreenProps<'SubmittalForm'>): ReactElement {
  const form = useRecordForm('submittals', route.params);
  const decision = useWatch({ control: form.control, name: 'decision' });

  function setAttached(photo: PhotoRecord, isAttached: boolean): void {
    const url = getPhotoUrl(photo.id);
    const otherUrls = form.getValues('attachmentUrls').filter((other: string) => other !== url);
    form.setValue('attachmentUrls', isAttached ? [...otherUrls, url] : otherUrls);
  }

  return (
    <RecordFormScreen form={form}>
      <Card>
        <NumberField name="revision" label="Revision" keyboardType="number-pad" />
        <DateField name="receivedDate" label="Received on" />
        <PhotoField
          form={form}
          parentType="plan"
          label="Plan files and photos"
          allowsFiles
          isOptional
          onAdd={(photo) => setAttached(photo, true)}
          onRemove={(photo) => setAttached(photo, false)}
        />
      </Card>
      <Card title="Review">
        <RecordField
          name="reviewerId"
          label="Reviewer"
          resource="users"
          filter={canReviewPlans}
          isOptional
        />
        <EnumField name="decision" label="Decision" values={SUBMITTAL_DECISIONS} />
        {decision !== 'pending' && (
          <DateField name="decisionDate" label="Decided on" placeholder="Today" isOptional />
        )}
        <TextField name="comments" label="Comments" multiline isOptional />
      </Card>
    </RecordFormScreen>
  );
}
