import { formatDistance } from '@siltline/domain/due';
import type { DueEntry } from '@siltline/domain/due';
import { formatLoad } from '@siltline/domain/loads';
import { MAX_VISIT_BMP_COUNT } from '@siltline/domain/schemas';
import { formatCount, joinDetails } from '@siltline/domain/text';
import { getStatusAppearance } from '@siltline/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Button, ListRow, RowGroup } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useRecord } from '../../sync';
import { PollutantFigures } from '../load-factors/PollutantFigures';

interface DueCardProps {
  entry: DueEntry;
  /** The listed BMPs of the same project, which one visit can cover. */
  projectBmpIds: string[];
  showsInspector: boolean;
}

export function DueCard({ entry, projectBmpIds, showsInspector }: DueCardProps): ReactElement {
  const { id, name, projectId, creditAtRiskLb, distanceMeters } = entry;
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const inspector = useRecord('users', entry.inspectorId);
  const isSite = entry.kind === 'site';
  const canInspectTogether =
    projectBmpIds.length > 1 && projectBmpIds.length <= MAX_VISIT_BMP_COUNT;
  const startInspection = (bmpIds: string[]): void =>
    navigation.navigate('InspectionStart', { projectId, bmpIds });

  return (
    <RowGroup>
      <ListRow
        icon={isSite ? 'construct-outline' : 'water-outline'}
        title={name}
        subtitle={joinDetails(
          distanceMeters !== null && formatDistance(distanceMeters),
          isSite ? 'Construction site' : entry.projectName,
          showsInspector && (inspector?.displayName ?? 'Unassigned'),
        )}
        badges={entry.reasons.map((reason) => (
          <Badge key={reason} label={reason} tone={getStatusAppearance(entry.state).tone} />
        ))}
        onPress={() => openRecord(isSite ? 'projects' : 'bmps', id)}
      />
      <View className="gap-3 px-[18px] pb-3">
        {creditAtRiskLb && (
          <PollutantFigures
            caption="Credit at risk, lb/yr"
            formatValue={({ key }) => formatLoad(creditAtRiskLb[key])}
          />
        )}
        <View className="flex-row flex-wrap gap-2">
          {!isSite && canInspectTogether && (
            <Button
              variant="text"
              label={`All ${projectBmpIds.length} due here`}
              accessibilityLabel={`Inspect ${formatCount(projectBmpIds.length, 'BMP')} at ${entry.projectName}`}
              onPress={() => startInspection(projectBmpIds)}
            />
          )}
          <View className="grow">
            <Button
              variant="secondary"
              icon="clipboard-outline"
              label="Inspect"
              accessibilityLabel={`Inspect ${name}`}
              onPress={() => startInspection(isSite ? [] : [id])}
            />
          </View>
        </View>
      </View>
    </RowGroup>
  );
}
