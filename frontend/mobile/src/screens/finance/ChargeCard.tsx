import { formatDate } from '@siltline/domain/dates';
import { calculateBondBalance } from '@siltline/domain/projects';
import type { Bond, Fee } from '@siltline/domain/schemas';
import { formatAmount, joinDetails } from '@siltline/domain/text';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Badge, Card, StatusBadge, SyncBadge } from '../../components';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useToday } from '../../sync';

interface ChargeCardProps {
  resource: 'fees' | 'bonds';
  charge: Fee | Bond;
  dates: string;
  extraBadge: ReactNode;
}

function ChargeCard({ resource, charge, dates, extraBadge }: ChargeCardProps): ReactElement {
  const openRecord = useOpenRecord();
  return (
    <Card onPress={() => openRecord(resource, charge.id)}>
      <View className="gap-0.5">
        <View className="flex-row gap-3">
          <AppText variant="heading" numberOfLines={3} className="flex-1">
            {charge.type}
          </AppText>
          <AppText variant="heading">{formatAmount(charge.amount)}</AppText>
        </View>
        <AppText variant="detail" color="secondary">
          {dates}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <StatusBadge status={charge.status} />
        {extraBadge}
        <SyncBadge id={charge.id} />
      </View>
    </Card>
  );
}

export function FeeCard({ fee }: { fee: Fee }): ReactElement {
  const today = useToday();
  return (
    <ChargeCard
      resource="fees"
      charge={fee}
      dates={joinDetails(
        `Due ${formatDate(fee.dueDate)}`,
        fee.paidDate && `Paid ${formatDate(fee.paidDate)}`,
      )}
      extraBadge={
        fee.status === 'due' && fee.dueDate < today && <Badge tone="error" label="Overdue" />
      }
    />
  );
}

export function BondCard({ bond }: { bond: Bond }): ReactElement {
  const { status, postedDate, releasedDate } = bond;
  return (
    <ChargeCard
      resource="bonds"
      charge={bond}
      dates={joinDetails(
        `Posted ${formatDate(postedDate)}`,
        releasedDate &&
          `${status === 'called' ? 'Called' : 'Released'} ${formatDate(releasedDate)}`,
      )}
      extraBadge={
        status === 'partially_released' && (
          <Badge tone="neutral" label={`Balance ${formatAmount(calculateBondBalance(bond))}`} />
        )
      }
    />
  );
}
