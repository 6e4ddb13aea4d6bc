import { getDefinition } from '@siltline/domain/resources';
import { formatAmount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { ListCard, ListScreen, SyncBadge, useRecordSearch, useSyncedList } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import type { ScreenProps } from '../../navigation/param-list';
import { useRecords } from '../../sync';

const LISTS_BY_ROUTE = {
  FeeTypes: { resource: 'fee-types', formRoute: 'FeeTypeForm', example: 'Plan review' },
  BondTypes: { resource: 'bond-types', formRoute: 'BondTypeForm', example: 'Performance bond' },
} as const;

export function ChargeTypesScreen({
  route,
}: Pick<ScreenProps<'FeeTypes' | 'BondTypes'>, 'route'>): ReactElement {
  const { resource, formRoute, example } = LISTS_BY_ROUTE[route.name];
  const { label } = getDefinition(resource);
  const navigation = useAppNavigation();
  const chargeTypes = useRecordSearch(resource, useRecords(resource), '');
  const listProps = useSyncedList({
    icon: 'pricetags-outline',
    title: `No ${label}s yet`,
    message: `Add the ones that your agency uses, such as “${example}”.`,
  });
  return (
    <ListScreen
      {...listProps}
      items={chargeTypes}
      getKey={({ id }) => id}
      renderItem={({ id, name, defaultAmount }) => (
        <ListCard
          title={name}
          subtitle={defaultAmount ? formatAmount(defaultAmount) : 'No usual amount'}
          onPress={() => navigation.navigate(formRoute, { id })}
        >
          <SyncBadge id={id} />
        </ListCard>
      )}
      action={{ label: `Add ${label}`, onPress: () => navigation.navigate(formRoute, {}) }}
    />
  );
}
