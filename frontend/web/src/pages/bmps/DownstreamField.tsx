import { BMP_FIELD_HINTS } from '@siltline/domain/bmps';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { RecordField } from '../../components';

export function DownstreamField({ projectId }: { projectId: string }): ReactElement {
  const [includesOtherProjects, setIncludesOtherProjects] = useState(false);
  return (
    <div>
      <RecordField
        name="downstreamBmpId"
        label="Drains into"
        resource="bmps"
        query={includesOtherProjects ? {} : { projectId }}
        hint={BMP_FIELD_HINTS.downstreamBmpId}
        isOptional
      />
      <label className="mt-1 flex w-fit items-center gap-2 text-caption">
        <input
          type="checkbox"
          className="size-4 accent-primary"
          checked={includesOtherProjects}
          onChange={(event) => setIncludesOtherProjects(event.target.checked)}
        />
        Offer BMPs of other projects
      </label>
    </div>
  );
}
