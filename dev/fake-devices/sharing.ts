import type { SharedFile, Sharing } from '@siltline/mobile/src/device/types';
import type { FakeFiles } from './files';

export interface FakeSharing extends Sharing {
  sharedFiles: (SharedFile & { bytes: Uint8Array })[];
  sharedTexts: string[];
}

export function createFakeSharing(files: FakeFiles): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    sharedTexts: [],
    async shareContent({ content, ...file }) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      sharing.sharedFiles.push({ ...file, bytes });
    },
    shareFile: ({ uri, ...file }) =>
      sharing.shareContent({ ...file, content: files.readFile(uri).bytes }),
    async shareText(text) {
      sharing.sharedTexts.push(text);
    },
  };
  return sharing;
}
