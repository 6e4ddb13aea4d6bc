import type { Submittal } from '../schemas';

/** `submittals` are those of one project. A project's first plan is revision 1. */
export function getNextRevision(submittals: readonly Pick<Submittal, 'revision'>[]): number {
  return Math.max(0, ...submittals.map((submittal) => submittal.revision)) + 1;
}
