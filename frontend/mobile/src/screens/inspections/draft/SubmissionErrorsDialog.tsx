import type { FieldErrors } from '@siltline/domain/errors';
import { formatCount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, Button, Dialog, Icon } from '../../../components';

/** A dialog does not virtualize its rows. */
const MAX_ROW_COUNT = 500;

interface SubmissionErrorsDialogProps {
  errors: FieldErrors;
  onSelect: (field: string) => void;
  onDismiss: () => void;
}

export function SubmissionErrorsDialog({
  errors,
  onSelect,
  onDismiss,
}: SubmissionErrorsDialogProps): ReactElement {
  const entries = Object.entries(errors);
  return (
    <Dialog
      title="Not submitted yet"
      message={`${formatCount(entries.length, 'thing is', 'things are')} left to do.`}
      actions={<Button label="Show me" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <View>
        {entries.slice(0, MAX_ROW_COUNT).map(([field, message]) => (
          <Pressable
            key={field}
            role="button"
            onPress={() => {
              onDismiss();
              onSelect(field);
            }}
            className="min-h-12 flex-row items-center gap-2 border-t border-border py-2 active:opacity-60"
          >
            <AppText className="flex-1">{message}</AppText>
            <Icon name="chevron-forward-outline" size={18} />
          </Pressable>
        ))}
      </View>
    </Dialog>
  );
}
