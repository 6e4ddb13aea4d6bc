import { setImmediate } from 'node:timers/promises';
import { inflateRawSync } from 'node:zlib';
import type { RowSource, SourceRow } from '@siltline/domain/imports';
import type { RowBlock } from '../../../workers/compress-rows.cjs';

export { compressRows } from '../../../workers/compress-rows.cjs';
export type { RowBlock };

/** Lets other requests run between the blocks, which `pendingBlocks` may still have to compute. */
export async function createRowSource(pendingBlocks: Iterable<RowBlock>): Promise<RowSource> {
  const blocks: RowBlock[] = [];
  for (const block of pendingBlocks) {
    blocks.push(block);
    await setImmediate();
  }
  return {
    rowNumbers: blocks.flatMap(({ rowNumbers }) => rowNumbers),
    *readRows() {
      for (const { bytes } of blocks)
        yield* JSON.parse(inflateRawSync(bytes).toString()) as SourceRow[];
    },
  };
}
