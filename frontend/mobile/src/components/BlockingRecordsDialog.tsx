import { getDefinition } from '@siltline/domain/resources';
import type { RecordLink } from '@siltline/domain/schemas';
import { capitalizeText } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenRecord } from '../navigation/use-open-record';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';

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
