import { formatTimestamp } from '@siltline/domain/dates';
import type { InspectionResult } from '@siltline/domain/schemas';
import { formatEnumValue, joinDetails } from '@siltline/domain/text';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card } from '../../../components';
import { useRecord, useSettings } from '../../../sync';
import { useDraft } from './draft-context';
import { VisitInputs } from './VisitInputs';
import type { VisitInputsProps } from './VisitInputs';

export const VisitCard = memo(function VisitCard({
  suggestedResult,
  ...visit
}: VisitInputsProps & { suggestedResult: InspectionResult }): ReactElement {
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
        {!visit.siteInaccessible && (
          <AppText variant="detail" color="secondary">
            {`Overall result so far: ${formatEnumValue(visit.result ?? suggestedResult)}`}
          </AppText>
        )}
      </View>
      <VisitInputs {...visit} />
    </Card>
  );
});
