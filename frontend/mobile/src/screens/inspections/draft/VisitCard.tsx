import { formatTimestamp } from '@siltline/domain/dates';
import { formatEnumValue, joinDetails } from '@siltline/domain/text';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card } from '../../../components';
import { useRecord, useSettings } from '../../../sync';
import { useChecklistState } from '../checklist/checklist-store';
import type { Visit } from '../use-visit';
import { useDraft, useSuggestedResult } from './draft-context';
import { VisitInputs } from './VisitInputs';
import type { VisitInputsProps } from './VisitInputs';

function ResultText({ result }: Pick<Visit, 'result'>): ReactElement {
  const suggestedResult = useSuggestedResult();
  const hasAnswers = useChecklistState(useDraft().checklistStore, ({ groups }) =>
    groups.some(({ questions }) => questions.some(({ answer }) => answer)),
  );
  const resultText = result || hasAnswers ? formatEnumValue(result ?? suggestedResult) : '—';
  return (
    <AppText variant="detail" color="secondary">
      {`Overall result so far: ${resultText}`}
    </AppText>
  );
}

export const VisitCard = memo(function VisitCard(visit: VisitInputsProps): ReactElement {
  const { template } = useDraft();
  const { timeZone } = useSettings();
  const inspector = useRecord('users', visit.inspectorId);
  return (
    <Card>
      <View className="gap-0.5">
        <AppText variant="heading" role="heading">
          {template.name}
        </AppText>
        <AppText variant="detail" color="secondary">
          {joinDetails(
            `Version ${template.version}`,
            formatEnumValue(visit.visitType),
            inspector?.displayName,
          )}
        </AppText>
        <AppText variant="detail" color="secondary">
          {formatTimestamp(visit.date, timeZone)}
        </AppText>
        {!visit.siteInaccessible && <ResultText result={visit.result} />}
      </View>
      <VisitInputs {...visit} />
    </Card>
  );
});
