import { summarizeChanges } from '@siltline/domain/templates';
import type { FieldChange, TemplateChange } from '@siltline/domain/templates';
import { getChangeAppearance } from '@siltline/theme';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { AppText, Badge, Button, Card } from '../../../components';

const PAGE_SIZE = 40;

function FieldChangeText({ label, before, after }: FieldChange): ReactElement {
  return (
    <AppText
      variant="detail"
      color="secondary"
      aria-label={`${label}: from ${before || 'none'} to ${after || 'none'}`}
    >
      {`${label}: `}
      {before !== '' && `${before} → `}
      <Text className="font-semibold text-foreground">{after || 'None'}</Text>
    </AppText>
  );
}

export function ChangeList({ changes }: { changes: readonly TemplateChange[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Card title={summarizeChanges(changes)}>
      {changes.slice(0, visibleCount).map(({ key, kind, subject, fields }) => (
        <View key={key} className="gap-1 border-t border-border pt-3">
          <Badge {...getChangeAppearance(kind)} />
          <AppText>{subject}</AppText>
          {fields.map((field) => (
            <FieldChangeText key={field.label} {...field} />
          ))}
        </View>
      ))}
      {changes.length > visibleCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
