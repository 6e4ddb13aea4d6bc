import { BMP_FIELD_HINTS } from '@siltline/domain/bmps';
import type { Bmp } from '@siltline/domain/schemas';
import { joinDetails } from '@siltline/domain/text';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { RecordField, SwitchInput } from '../../../components';
import { useAccount } from '../../../sync';

export function DownstreamField({ bmpId }: { bmpId: string }): ReactElement {
  const { repository } = useAccount();
  const projectId = useWatch({ name: 'projectId' });
  const [includesOtherProjects, setIncludesOtherProjects] = useState(false);
  const isCandidate = useCallback(
    (bmp: Bmp) => bmp.id !== bmpId && (includesOtherProjects || bmp.projectId === projectId),
    [bmpId, includesOtherProjects, projectId],
  );
  return (
    <>
      <RecordField
        name="downstreamBmpId"
        label="Drains into"
        resource="bmps"
        filter={isCandidate}
        getSubtitle={(bmp) =>
          joinDetails(repository.getRecord('projects', bmp.projectId)?.name, bmp.externalId)
        }
        hint={BMP_FIELD_HINTS.downstreamBmpId}
        isOptional
      />
      <SwitchInput
        label="Offer BMPs of other projects"
        value={includesOtherProjects}
        onChange={setIncludesOtherProjects}
      />
    </>
  );
}
