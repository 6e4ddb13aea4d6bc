import type { Clock } from '../dependencies';
import type { RecordCache } from './record-cache';

/**
 * Parses one shard in each task, so that touches are handled in between and no screen has to parse
 * a whole resource when it opens. Returns a function that stops it.
 */
export function startBackgroundParsing(cache: RecordCache, clock: Clock): () => void {
  let cancelTimer = clock.startTimer(parseShard, 0);

  function parseShard(): void {
    if (cache.parseNextShard()) cancelTimer = clock.startTimer(parseShard, 0);
  }

  return () => cancelTimer();
}
