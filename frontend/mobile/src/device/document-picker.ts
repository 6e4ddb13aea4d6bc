import { createRuleError } from '@siltline/domain/errors';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from './types';

export const documentPicker: DocumentPicker = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name, mimeType = 'application/octet-stream' }) => ({
      uri,
      fileName: name,
      contentType: mimeType,
      byteCount: new File(uri).size,
    }));
  },

  async pickTextFile(maxByteCount) {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    if (file.size > maxByteCount) {
      throw createRuleError(
        'file_too_large',
        `Choose a file of at most ${Math.round(maxByteCount / 2 ** 20)} MB.`,
      );
    }
    return file.text();
  },
};
