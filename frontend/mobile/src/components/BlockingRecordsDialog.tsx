import { DomainError } from '@siltline/domain/errors';
import { getDefinition } from '@siltline/domain/resources';
import type { BlockingRecordDetails } from '@siltline/domain/resources';
import type { RecordLink } from '@siltline/domain/schemas';
import { capitalizeText } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenRecord } from '../navigation/use-open-record';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';

/** The records that `error` names as the cause of a refusal. */
export function listBlockingRecords(error: unknown): RecordLink[] {
  if (!(error instanceof DomainError)) return [];
  return (error.body.details as BlockingRecordDetails | undefined)?.records ?? [];
}

interface BlockingRecordsDialogProps {
  title: string;
  message: string;
  records: RecordLink[];
  onDismiss: () => void;
}

/** Lists the records that block an action. Each row opens its record. */
export function BlockingRecordsDialog({
  records,
  ...dialogProps
}: BlockingRecordsDialogProps): ReactElement {
  const openRecord = useOpenRecord();
  const { onDismiss } = dialogProps;
  return (
    <Dialog {...dialogProps} actions={<Button variant="text" label="OK" onPress={onDismiss} />}>
      <View className="-mx-[18px]">
        {records.map(({ resource, id, name }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={capitalizeText(getDefinition(resource).label)}
            onPress={() => {
              onDismiss();
              openRecord(resource, id);
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
