import type { TemplateChange } from '@siltline/domain/templates';
import { getChangeAppearance } from '@siltline/theme';
import type { ReactElement } from 'react';
import { Badge } from '../../../components';

function Change({ change }: { change: TemplateChange }): ReactElement {
  const appearance = getChangeAppearance(change.kind);
  return (
    <li className="flex gap-3 border-t py-2.5 [contain-intrinsic-size:auto_2.5rem] [content-visibility:auto] last:pb-0">
      <div className="w-20 shrink-0">
        <Badge tone={appearance.tone}>{appearance.label}</Badge>
      </div>
      <div className="min-w-0 space-y-0.5">
        <p className="font-medium">{change.subject}</p>
        {change.fields.map(({ label, before, after }) => (
          <p key={label} className="text-caption text-secondary">
            {label}:{' '}
            {before && (
              <>
                <del className="no-underline">{before}</del> →{' '}
              </>
            )}
            <ins className="font-medium text-foreground no-underline">{after || 'None'}</ins>
          </p>
        ))}
      </div>
    </li>
  );
}

export function ChangeList({ changes }: { changes: readonly TemplateChange[] }): ReactElement {
  return (
    <ul aria-label="Changes">
      {changes.map((change) => (
        <Change key={change.key} change={change} />
      ))}
    </ul>
  );
}
