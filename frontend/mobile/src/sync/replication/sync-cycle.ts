import { hasErrorCode } from '@siltline/api-client';
import type { AccountContext } from '../account-context';
import { reconcileUploads } from '../photos/upload-cleanup';
import type { Uploader } from '../photos/uploader';
import { pullChanges, pullFirstPage } from './pull';
import type { Pusher } from './push';
import type { Recovery } from './restore';

interface CycleOptions {
  pusher: Pusher;
  uploader: Uploader;
  recovery: Recovery;
  /** Lets newly saved records go ahead of a long list of files. */
  shouldStopUploads: () => boolean;
}

async function exchangeChanges(
  context: AccountContext,
  { pusher, uploader, shouldStopUploads }: CycleOptions,
): Promise<void> {
  if (context.cache.getCheckpoint().cursor === null) await pullFirstPage(context);
  let hasMore = true;
  while (hasMore) {
    ({ hasMore } = await pusher.pushMutations());
    await pullChanges(context);
  }
  await reconcileUploads(context);
  if ((await uploader.uploadFiles(shouldStopUploads)) === 0) return;
  await pullChanges(context);
  await reconcileUploads(context);
}

/** Pushes, pulls and uploads. With nothing to send it makes one request. */
export async function runSyncCycle(context: AccountContext, options: CycleOptions): Promise<void> {
  // A corrupt cache needs the same full pull as a restored server.
  if (context.cache.isCorrupt()) await options.recovery.recoverFromRestore();
  try {
    await exchangeChanges(context, options);
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_expired')) throw error;
    await options.recovery.recoverFromRestore();
    await exchangeChanges(context, options);
  }
}
