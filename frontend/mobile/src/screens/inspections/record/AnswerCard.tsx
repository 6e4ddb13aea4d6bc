import { describeCriteria, describeValue, getAnswerStatus } from '@siltline/domain/checklists';
import type { Question } from '@siltline/domain/checklists';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, PhotoGrid, StatusBadge } from '../../../components';

export function AnswerCard({ question }: { question: Question }): ReactElement {
  const { item, response, responseKey } = question;
  const status = getAnswerStatus(question);
  const criteria = describeCriteria(item);
  const value = describeValue(question);
  return (
    <Card>
      <View testID={`item ${responseKey}`} className="gap-2">
        <View className="flex-row gap-3">
          <View className="flex-1 gap-0.5">
            <AppText>{item.text}</AppText>
            {criteria !== '' && (
              <AppText variant="caption" color="secondary">
                {criteria}
              </AppText>
            )}
          </View>
          {status !== null && <StatusBadge status={status} />}
        </View>
        {value !== null && <AppText variant="heading">{value}</AppText>}
        {Boolean(response?.note) && (
          <View className="border-l-2 border-neutral-border pl-3">
            <AppText>{response?.note}</AppText>
          </View>
        )}
        <PhotoGrid photoIds={response?.photoIds ?? []} />
      </View>
    </Card>
  );
}
