import { getLocalDate } from '@siltline/domain/dates';
import type { User } from '@siltline/domain/schemas';
import { formatEnumValue } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Card, DateText, DetailItem, DetailList, useSession } from '../../components';

export function UserDetailsCard({ user }: { user: User }): ReactElement {
  const { timeZone } = useSession().settings;
  return (
    <Card title="Details">
      <DetailList>
        <DetailItem label="Email" isFullWidth>
          {user.email}
        </DetailItem>
        <DetailItem label="Role">{formatEnumValue(user.role)}</DetailItem>
        <DetailItem label="Joined">
          <DateText date={getLocalDate(user.createdAt, timeZone)} />
        </DetailItem>
      </DetailList>
    </Card>
  );
}
