import { DUE_ORDERS, DUE_STATES } from '@siltline/domain/due';
import type { DueEntry, DueOrder, DueState } from '@siltline/domain/due';
import {
  createEnumOptions,
  formatCount,
  formatEnumValue,
  groupDigits,
} from '@siltline/domain/text';
import { memo, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { AppText, Chip, ChipGroup, ListScreen, useSyncedList } from '../../components';
import { useCurrentUser, useRecordsBy, useSettings } from '../../sync';
import { DueCard } from './DueCard';
import { OriginNotice } from './OriginNotice';
import { useDueList } from './use-due-list';
import { useOrigin } from './use-origin';

const MemoizedDueCard = memo(DueCard);

function groupBmpIdsByProject(entries: DueEntry[]): Map<string, string[]> {
  const idsByProjectId = new Map(entries.map(({ projectId }) => [projectId, [] as string[]]));
  for (const { kind, id, projectId } of entries) {
    if (kind === 'bmp') idsByProjectId.get(projectId)?.push(id);
  }
  return idsByProjectId;
}

export const DueList = memo(function DueList(): ReactElement {
  const user = useCurrentUser();
  const { dueSoonDays } = useSettings();
  const hasAssignedProjects = useRecordsBy('projects', 'assignedInspectorId', user.id).length > 0;
  const [isMineChosen, setIsMineChosen] = useState<boolean>();
  const [isSitesOnly, setIsSitesOnly] = useState(false);
  const [state, setState] = useState<DueState>();
  const [order, setOrder] = useState<DueOrder>('urgency');
  const { origin, locateOrigin } = useOrigin();

  const isMine = isMineChosen ?? hasAssignedProjects;
  const { items, countsByState } = useDueList({
    order,
    state,
    inspectorId: isMine ? user.id : undefined,
    kind: isSitesOnly ? 'site' : undefined,
    origin: order === 'distance' ? origin.position : undefined,
  });
  const bmpIdsByProjectId = useMemo(() => groupBmpIdsByProject(items), [items]);
  const stateOptions = DUE_STATES.map((value) => ({
    value,
    label: `${formatEnumValue(value)} ${groupDigits(String(countsByState[value]))}`,
  }));

  const syncedList = useSyncedList({
    icon: 'checkmark-done-outline',
    ...(isMine || isSitesOnly || state
      ? {
          title: 'Nothing is due with these filters',
          action: { label: 'Show everything', onPress: clearFilters },
        }
      : {
          title: 'Nothing is due',
          message: `No site or BMP needs a visit in the next ${formatCount(dueSoonDays, 'day')}.`,
        }),
  });

  function changeOrder(newOrder: DueOrder): void {
    setOrder(newOrder);
    if (newOrder === 'distance') void locateOrigin();
  }

  function clearFilters(): void {
    setIsMineChosen(false);
    setIsSitesOnly(false);
    setState(undefined);
  }

  return (
    <ListScreen
      // FlashList moves recycled rows without reordering them, which a screen reader would not follow.
      key={`${order}:${origin.position}`}
      items={items}
      getKey={(entry) => entry.id}
      renderItem={(entry) => (
        <MemoizedDueCard
          entry={entry}
          projectBmpIds={bmpIdsByProjectId.get(entry.projectId) ?? []}
          showsInspector={!isMine}
        />
      )}
      {...syncedList}
      header={
        <>
          <ChipGroup options={createEnumOptions(DUE_ORDERS)} value={order} onChange={changeOrder}>
            <AppText variant="label" color="secondary" className="self-center">
              By
            </AppText>
          </ChipGroup>
          {order === 'distance' && <OriginNotice status={origin.status} onRetry={locateOrigin} />}
        </>
      }
      filters={
        <ChipGroup<DueState | undefined>
          options={stateOptions}
          value={state}
          onChange={(value) => setState(value === state ? undefined : value)}
        >
          <Chip
            label="Mine"
            icon="person-outline"
            isSelected={isMine}
            onPress={() => setIsMineChosen(!isMine)}
          />
          <Chip
            label="Sites"
            icon="construct-outline"
            isSelected={isSitesOnly}
            onPress={() => setIsSitesOnly(!isSitesOnly)}
          />
        </ChipGroup>
      }
      onRefresh={() =>
        Promise.all([syncedList.onRefresh(), order === 'distance' && locateOrigin()])
      }
    />
  );
});
