import { describeDuplicateContact, findDuplicateContacts } from '@siltline/domain/contacts';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Card,
  EmailField,
  Notice,
  RecordFormScreen,
  RecordListField,
  TextField,
  useConfirm,
  useRecordForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useRecords } from '../../sync';

const MAX_WARNING_COUNT = 3;

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>): ReactElement {
  const confirm = useConfirm();
  const openRecord = useOpenRecord();
  const contacts = useRecords('contacts');
  const form = useRecordForm('contacts', route.params);
  const [email, phone] = useWatch({ control: form.control, name: ['email', 'phone'] });

  const warnings = useMemo(() => {
    const candidate = { id: form.recordId, email, phone };
    return findDuplicateContacts(candidate, contacts)
      .slice(0, MAX_WARNING_COUNT)
      .map((contact) => ({ contact, message: describeDuplicateContact(candidate, contact) }));
  }, [form.recordId, email, phone, contacts]);

  async function confirmDuplicate(): Promise<boolean> {
    const hasNewDetails = email !== form.record?.email || phone !== form.record?.phone;
    if (warnings.length === 0 || !hasNewDetails) return true;
    return confirm({
      title: 'Save a possible duplicate?',
      message: warnings.map(({ message }) => message).join(' '),
      confirmLabel: 'Save anyway',
    });
  }

  return (
    <RecordFormScreen form={form} hasDeleteButton={false} confirmSave={confirmDuplicate}>
      <Card>
        <TextField name="name" label="Name" autoCapitalize="words" />
        <TextField name="phone" label="Phone" keyboardType="phone-pad" isOptional />
        <EmailField name="email" label="Email" isOptional />
        {warnings.map(({ contact, message }) => (
          <Notice
            key={contact.id}
            tone="warning"
            message={message}
            action={{
              label: 'Open that contact',
              onPress: () => openRecord('contacts', contact.id),
            }}
          />
        ))}
        <TextField name="organization" label="Organization" autoCapitalize="words" isOptional />
        <TextField
          name="role"
          label="Role"
          placeholder="Such as engineer or contractor"
          isOptional
        />
        <RecordListField name="projectIds" label="Projects" resource="projects" isOptional />
      </Card>
    </RecordFormScreen>
  );
}
