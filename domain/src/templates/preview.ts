import type { InspectedBmp } from '../schemas';
import { getBmpTypeName } from './content';
import type { BmpTypeNames, TemplateOutline } from './content';

/** Enough example BMPs for every repeated section to appear in a preview. */
export function createExampleBmps(
  { sections }: TemplateOutline,
  bmpTypes: BmpTypeNames,
): InspectedBmp[] {
  const typeIds: string[] = [];
  for (const { repeatsPerBmp, bmpTypeIds = [] } of sections) {
    const isCovered = bmpTypeIds.some((id) => typeIds.includes(id));
    if (repeatsPerBmp && !isCovered) typeIds.push(...bmpTypeIds.slice(0, 1));
  }
  if (typeIds.length === 0) return [{ id: 'example', name: 'Example BMP', bmpTypeId: '' }];
  return typeIds.map((id) => ({
    id,
    name: `${getBmpTypeName(id, bmpTypes)} (example)`,
    bmpTypeId: id,
  }));
}
