import type { Template } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Badge } from '../../components';
import { useStoredDraft } from './stored-drafts';

export function TemplateBadges({ template }: { template: Template }): ReactElement {
  const hasDraft = useStoredDraft(template.id).readDraft() !== null;
  return (
    <span className="inline-flex flex-wrap gap-2">
      {template.active ? <Badge tone="success">In use</Badge> : <Badge>Retired</Badge>}
      {hasDraft && <Badge tone="warning">Unsaved changes</Badge>}
    </span>
  );
}
