import type { ReactElement } from 'react';

export function NameCell({ name, detail }: { name: string; detail?: string | null }): ReactElement {
  return (
    <>
      <span className="font-semibold">{name}</span>
      {detail && (
        <span title={detail} className="line-clamp-1 text-caption font-normal text-secondary">
          {detail}
        </span>
      )}
    </>
  );
}
