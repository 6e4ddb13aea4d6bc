import { describeReopening, getInspectionOutcome } from '@siltline/domain/checklists';
import type { RecordContext } from '@siltline/domain/checklists';
import type { Inspection } from '@siltline/domain/schemas';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Card, StatusBadge, getRecordPath } from '../../components';

interface EarlierSubmissionsCardProps {
  inspection: Inspection;
  context: RecordContext;
}

export function EarlierSubmissionsCard({
  inspection,
  context,
}: EarlierSubmissionsCardProps): ReactNode {
  const { id, previousSubmissions } = inspection;
  if (previousSubmissions.length === 0) return null;
  return (
    <Card title="Earlier submissions">
      <ol className="space-y-3">
        {previousSubmissions.map((submission, index) => (
          <li key={index} className="flex items-start justify-between gap-6">
            <div className="min-w-0">
              <Link
                to={`${getRecordPath('inspections', id)}/submissions/${index + 1}`}
                className="link"
              >
                Submission {index + 1}
              </Link>
              <p className="whitespace-pre-wrap">{describeReopening(submission, context)}</p>
            </div>
            <StatusBadge status={getInspectionOutcome(submission)} />
          </li>
        ))}
      </ol>
    </Card>
  );
}
