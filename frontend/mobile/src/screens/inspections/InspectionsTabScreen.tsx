import { isWorkItemOpen } from '@siltline/domain/schemas';
import { groupDigits } from '@siltline/domain/text';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TabStrip, useHeader } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useRecords } from '../../sync';
import { DueList } from '../due/DueList';
import { OpenWorkItemList } from '../work-items/OpenWorkItemList';
import { DraftList } from './DraftList';
import { PendingSyncList, usePendingItemCount } from './PendingSyncList';
import { useOwnDraftCount } from './use-own-drafts';

const SECTIONS = [DueList, DraftList, PendingSyncList, OpenWorkItemList];

function formatTabLabel(name: string, count: number): string {
  return count > 0 ? `${name} ${groupDigits(String(count))}` : name;
}

/** Subscribes to counts only, since it stays mounted below a draft that is saved on every tap. */
export function InspectionsTabScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [sectionIndex, setSectionIndex] = useState(0);
  const workItems = useRecords('work-items');
  const openWorkItemCount = useMemo(() => workItems.filter(isWorkItemOpen).length, [workItems]);
  const labels = [
    'Due',
    formatTabLabel('Drafts', useOwnDraftCount()),
    formatTabLabel('To sync', usePendingItemCount()),
    formatTabLabel('Work items', openWorkItemCount),
  ];
  useHeader('Inspections', {
    label: 'Start inspection',
    onPress: () => navigation.navigate('InspectionStart'),
  });

  const Section = SECTIONS[sectionIndex] ?? DueList;
  return (
    <View className="flex-1">
      <TabStrip
        labels={labels}
        value={labels[sectionIndex] ?? ''}
        onChange={(label) => setSectionIndex(labels.indexOf(label))}
      />
      <Section />
    </View>
  );
}
