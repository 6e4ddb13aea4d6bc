import { describeSize, summarizeChanges } from '@siltline/domain/templates';
import type { TemplateChange, TemplateDraft } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ListCard, Notice } from '../../../components';

interface DraftSummaryProps {
  draft: TemplateDraft;
  changes: readonly TemplateChange[];
  onPress: () => void;
}

export function DraftSummary({ draft, changes, onPress }: DraftSummaryProps): ReactElement {
  const { content, warnings } = draft;
  const certificationText = content.certificationStatement
    ? 'Certification required'
    : 'No certification';
  return (
    <View className="gap-3 p-4 pb-3">
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <ListCard
        title={content.name || 'Untitled checklist'}
        subtitle={`${certificationText}\n${changes.length > 0 ? `Not saved: ${summarizeChanges(changes)}` : describeSize(content)}`}
        trailing={<Icon name="create-outline" />}
        onPress={onPress}
      />
    </View>
  );
}
