import { getFieldLabel } from '@siltline/domain/imports';
import type { ImportResource, ImportResult, RowProblem } from '@siltline/domain/imports';
import { formatCount, formatList } from '@siltline/domain/text';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { Button, Card, Pagination, saveFile, useAction, useApiClient } from '../../components';
import type { ImportDraft } from './draft';
import { fetchRejectedRows } from './requests';

const PAGE_SIZE = 10;

interface ProblemGroup {
  field: string;
  messages: Set<string>;
  rowNumbers: string[];
}

/** Groups messages that differ only in a quoted value or a number. The largest group comes first. */
function groupProblems(problems: RowProblem[]): ProblemGroup[] {
  const groups = new Map<string, ProblemGroup>();
  for (const { rowNumber, field, message } of problems) {
    const key = field + message.replace(/".*"|\d+/g, '');
    const group = groups.get(key) ?? { field, messages: new Set(), rowNumbers: [] };
    group.messages.add(message);
    group.rowNumbers.push(String(rowNumber));
    groups.set(key, group);
  }
  return [...groups.values()].sort(
    (first, second) => second.rowNumbers.length - first.rowNumbers.length,
  );
}

function ProblemTable({
  resource,
  problems,
}: {
  resource: ImportResource;
  problems: RowProblem[];
}): ReactElement {
  const groups = useMemo(() => groupProblems(problems), [problems]);
  const [pageNumber, setPageNumber] = useState(1);
  return (
    <>
      <table className="data-table table-fixed text-left">
        <thead>
          <tr>
            <th className="w-1/5">Field</th>
            <th>Reason</th>
            <th className="w-1/4">Rows</th>
          </tr>
        </thead>
        <tbody>
          {groups
            .slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE)
            .map(({ field, messages: [message, ...similarMessages], rowNumbers }) => (
              <tr key={field + message} className="align-top">
                <td className="font-medium">{getFieldLabel(resource, field)}</td>
                <td>
                  {message}
                  {similarMessages.length > 0 && (
                    <span className="block text-caption text-secondary">
                      The same goes for {formatCount(similarMessages.length, 'other value')}.
                    </span>
                  )}
                </td>
                <td className="tabular-nums text-secondary">{formatList(rowNumbers, 8)}</td>
              </tr>
            ))}
        </tbody>
      </table>
      {groups.length > PAGE_SIZE && (
        <Pagination
          pageNumber={pageNumber}
          pageSize={PAGE_SIZE}
          totalCount={groups.length}
          onChange={setPageNumber}
        />
      )}
    </>
  );
}

export function ProblemCards({
  draft,
  result,
  isPreview = false,
}: {
  draft: ImportDraft;
  result: ImportResult;
  isPreview?: boolean;
}): ReactElement {
  const apiClient = useApiClient();
  const { resource } = draft.options;
  const download = useAction(async () =>
    saveFile((await fetchRejectedRows(apiClient, draft)).bytes, 'rejected-rows.csv'),
  );
  return (
    <>
      {result.rejectedCount > 0 && (
        <Card
          isFlush
          title={formatCount(result.rejectedCount, 'rejected row')}
          description={
            isPreview
              ? 'Nothing is imported yet. Import the other rows now, or correct the whole file first.'
              : 'A rejected row is left out. Correct it and import it again.'
          }
          actions={
            <Button
              icon={IoDownloadOutline}
              isLoading={download.isPending}
              onClick={() => download.mutate()}
            >
              Download rejected rows
            </Button>
          }
        >
          <ProblemTable resource={resource} problems={result.rowErrors} />
        </Card>
      )}
      {result.rowWarnings.length > 0 && (
        <Card
          isFlush
          title={formatCount(result.rowWarnings.length, 'warning')}
          description="Rows with a warning are still imported."
        >
          <ProblemTable resource={resource} problems={result.rowWarnings} />
        </Card>
      )}
    </>
  );
}
