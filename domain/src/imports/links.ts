/** Links between records of the imported resource are saved last: a target may come later in the file. */
import { toMatchKey } from './cells/text';
import type { ChangeSet } from './change-set';
import type { Lookup } from './definitions';
import { createResolver } from './lookups';
import type { RowProblem } from './result';

export interface PendingLink {
  rowNumber: number;
  recordId: string;
  targetText: string;
}

interface Link extends PendingLink {
  targetId: string;
}

/** Orders each link before the link of its target. Links in a cycle come last. */
function sortTopologically(links: Link[]): Link[] {
  const linksByRecordId = new Map(links.map((link) => [link.recordId, link]));
  const inDegrees = new Map<string, number>();
  for (const { targetId } of links) inDegrees.set(targetId, (inDegrees.get(targetId) ?? 0) + 1);

  const sortedLinks = new Set(links.filter(({ recordId }) => !inDegrees.has(recordId)));
  for (const { targetId } of sortedLinks) {
    const inDegree = (inDegrees.get(targetId) ?? 0) - 1;
    inDegrees.set(targetId, inDegree);
    const nextLink = linksByRecordId.get(targetId);
    if (nextLink && inDegree === 0) sortedLinks.add(nextLink);
  }
  return [...new Set([...sortedLinks, ...links])];
}

export interface LinkContext {
  field: string;
  lookup: Lookup;
  changeSet: ChangeSet;
  /** Maps an id in the file, such as another server's, to the record that its row became. */
  recordIdsByFileId: ReadonlyMap<string, string>;
  onStep: () => Promise<void>;
}

/** Returns a warning for each link that is left out. */
export async function saveLinks(
  pendingLinks: PendingLink[],
  { field, lookup, changeSet, recordIdsByFileId, onStep }: LinkContext,
): Promise<RowProblem[]> {
  const resolver = createResolver(lookup, changeSet);
  const warnings: RowProblem[] = [];
  const links: Link[] = [];
  for (const link of pendingLinks) {
    const { value, warning } = await resolver.resolveValue(
      recordIdsByFileId.get(toMatchKey(link.targetText)) ?? link.targetText,
    );
    if (warning) warnings.push({ rowNumber: link.rowNumber, field, message: warning });
    else links.push({ ...link, targetId: String(value) });
  }

  async function saveLink({ recordId, targetId }: Link): Promise<string | undefined> {
    await onStep();
    const { errors } = await changeSet.saveRecord(lookup.resource, recordId, { [field]: targetId });
    return errors && Object.values(errors)[0];
  }

  // In topological order, the cycle check of each new link ends after one step.
  const refusedLinks: Link[] = [];
  for (const link of sortTopologically(links)) if (await saveLink(link)) refusedLinks.push(link);
  // A refused link may have met a stored link that the file has replaced since.
  for (const link of refusedLinks.reverse()) {
    const error = await saveLink(link);
    if (error)
      warnings.push({
        rowNumber: link.rowNumber,
        field,
        message: `${error} The link is left out.`,
      });
  }
  return warnings;
}
