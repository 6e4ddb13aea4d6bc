import type { ReactElement } from 'react';
import { Navigate } from 'react-router';
import { RecordPage, getRecordPath } from '../../components';

/** A comment is read in its project's activity. */
export function CommentPage(): ReactElement {
  return (
    <RecordPage resource="comments">
      {(comment) => (
        <Navigate to={`${getRecordPath('projects', comment.projectId)}/activity`} replace />
      )}
    </RecordPage>
  );
}
