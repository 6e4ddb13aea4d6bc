import { hasErrorCode } from '@siltline/api-client';
import type { AccountContext } from '../account-context';
import { reconcileUploads } from '../photos/upload-cleanup';
import type { Uploader } from '../photos/uploader';
import { pullChanges } from './pull';
import type { Pusher } from './push';
import { recoverFromRestore } from './restore';

interface CycleOptions {
  pusher: Pusher;
  uploader: Uploader;
  /** Lets newly saved records go ahead of a long list of files. */
  shouldStopUploads: () => boolean;
}

async function exchangeChanges(
  context: AccountContext,
  { pusher, uploader, shouldStopUploads }: CycleOptions,
): Promise<void> {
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
  if (context.cache.isCorrupt()) await recoverFromRestore(context);
  try {
    await exchangeChanges(context, options);
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_expired')) throw error;
    await recoverFromRestore(context);
    await exchangeChanges(context, options);
  }
}
