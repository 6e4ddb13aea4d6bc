import type { DocumentPicker } from '@siltline/mobile/src/device/types';
import type { FakeFiles } from './files';

export interface FakeDocumentPicker extends DocumentPicker {
  /** What the user picks. `null` cancels. `byteCount` overrides the size that is reported. */
  nextFile: { fileName: string; contentType: string; text: string; byteCount?: number } | null;
}

export function createFakeDocumentPicker(files: FakeFiles): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    nextFile: { fileName: 'Grading plan.pdf', contentType: 'application/pdf', text: '%PDF-1.4\n' },
    async pickFiles() {
      if (!picker.nextFile) return [];
      const { text, ...file } = picker.nextFile;
      const bytes = new TextEncoder().encode(text);
      return [{ uri: files.addFile(bytes, file.contentType), byteCount: bytes.length, ...file }];
    },
    pickTextFile: async () => picker.nextFile?.text ?? null,
  };
  return picker;
}
