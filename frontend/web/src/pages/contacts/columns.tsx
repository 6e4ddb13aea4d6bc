import { getPhoneUrl } from '@siltline/domain/contacts';
import type { Contact } from '@siltline/domain/schemas';
import type { ReactNode } from 'react';
import type { Column } from '../../components';

export function renderEmailLink({ email }: Contact): ReactNode {
  const [localPart, domain] = email.split('@');
  return (
    email && (
      <a href={`mailto:${email}`} className="link">
        {localPart}
        <wbr />@{domain}
      </a>
    )
  );
}

export function renderPhoneLink({ phone }: Contact): ReactNode {
  return (
    phone && (
      <a href={getPhoneUrl(phone)} className="link">
        {phone}
      </a>
    )
  );
}

export const CONTACT_COLUMNS: Column<Contact>[] = [
  { key: 'name', header: 'Name' },
  { key: 'organization', header: 'Organization' },
  { key: 'role', header: 'Role' },
  {
    key: 'email',
    header: 'Email',
    className: 'min-w-48 [overflow-wrap:anywhere]',
    render: renderEmailLink,
  },
  { key: 'phone', header: 'Phone', className: 'min-w-36', render: renderPhoneLink },
];
