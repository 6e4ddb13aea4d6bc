import { calculateBondTotals, calculateFeeTotals } from '@siltline/domain/projects';
import { formatAmount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  DetailRow,
  EmptyState,
  Screen,
  SectionHeader,
  useCanWrite,
} from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useRecordsBy, useToday } from '../../sync';
import { BondCard, FeeCard } from './ChargeCard';

function AddButtons({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <Button
          icon="add-outline"
          label="Add fee"
          onPress={() =>
            navigation.navigate('FeeForm', { initialValues: { projectId, dueDate: today } })
          }
        />
      </View>
      <View className="flex-1">
        <Button
          icon="add-outline"
          label="Add bond"
          onPress={() =>
            navigation.navigate('BondForm', { initialValues: { projectId, postedDate: today } })
          }
        />
      </View>
    </View>
  );
}

/** The first of `totals` is what is still outstanding. The others are shown only when not zero. */
function TotalRows({
  label,
  totals,
}: {
  label: string;
  totals: Record<string, string>;
}): ReactElement[] {
  return Object.entries(totals)
    .filter(([, amount], index) => index === 0 || Number(amount) > 0)
    .map(([status, amount]) => (
      <DetailRow key={status} label={`${label} ${status}`} value={formatAmount(amount)} />
    ));
}

export function ProjectFinanceSection({ projectId }: { projectId: string }): ReactElement {
  const canCreate = useCanWrite('fees', 'create');
  const fees = [...useRecordsBy('fees', 'projectId', projectId)].sort((first, second) =>
    second.dueDate.localeCompare(first.dueDate),
  );
  const bonds = [...useRecordsBy('bonds', 'projectId', projectId)].sort((first, second) =>
    second.postedDate.localeCompare(first.postedDate),
  );
  return (
    <Screen footer={canCreate && <AddButtons projectId={projectId} />}>
      {fees.length + bonds.length === 0 ? (
        <View>
          <EmptyState
            icon="cash-outline"
            title="No fees or bonds yet"
            message="What the applicant owes and has posted appears here."
          />
        </View>
      ) : (
        <Card>
          <TotalRows label="Fees" totals={calculateFeeTotals(fees)} />
          <TotalRows label="Bonds" totals={calculateBondTotals(bonds)} />
        </Card>
      )}
      {fees.length > 0 && <SectionHeader title="Fees" />}
      {fees.map((fee) => (
        <FeeCard key={fee.id} fee={fee} />
      ))}
      {bonds.length > 0 && <SectionHeader title="Bonds" />}
      {bonds.map((bond) => (
        <BondCard key={bond.id} bond={bond} />
      ))}
    </Screen>
  );
}
