import type { ImportOptions } from '@siltline/domain/imports';
import type { ReactElement } from 'react';
import { Notice } from '../../components';
import type { PreviousDraft } from './draft';

interface KeptChoicesNoticeProps {
  reusedDraft: PreviousDraft;
  options: ImportOptions;
}

export function KeptChoicesNotice({ reusedDraft, options }: KeptChoicesNoticeProps): ReactElement {
  const isErasingReset = reusedDraft.options.clearEmptyFields && !options.clearEmptyFields;
  const previousSheetName = reusedDraft.analysis.sheetName;
  const hasSheetChanged =
    reusedDraft.analysis.sheetNames.length > 1 && previousSheetName !== options.sheetName;
  return (
    <Notice tone={hasSheetChanged ? 'warning' : 'info'}>
      Your choices for {reusedDraft.fileName} are kept. Check that they fit this file.
      {hasSheetChanged && ` They were made for the sheet "${previousSheetName}".`}
      {isErasingReset && ' Erasing with empty cells is off again.'}
    </Notice>
  );
}
