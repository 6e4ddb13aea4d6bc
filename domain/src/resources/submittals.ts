import { createValidationError } from '../errors';
import type { RecordReader } from '../repository';
import { parsePhotoId, submittalSchema } from '../schemas';
import type { ResourceRules } from './definition';
import { getPhotoDeletions } from './shared-rules';

async function checkAttachmentUrl(url: string, reader: RecordReader): Promise<void> {
  const photoId = parsePhotoId(url);
  if (!photoId || !(await reader.getRecord('photo-records', photoId))) {
    throw createValidationError({
      attachmentUrls: 'An attachment is not a file stored in Siltline. Attach it again.',
    });
  }
}

export const submittals: ResourceRules<'submittals'> = {
  schema: submittalSchema,
  references: { projectId: 'projects', reviewerId: 'users' },
  listMergeRules: { attachmentUrls: { getKey: String, removesOmittedEntries: true } },
  statusField: 'decision',

  async applyRules(submittal, { previous, reader, getEventDate }) {
    for (const url of submittal.attachmentUrls) {
      if (!previous?.attachmentUrls.includes(url)) await checkAttachmentUrl(url, reader);
    }
    if (submittal.decision === 'pending') return { ...submittal, decisionDate: null };
    if (submittal.decisionDate && submittal.decisionDate < submittal.receivedDate) {
      throw createValidationError({
        decisionDate: 'The decision date cannot be before the received date.',
      });
    }
    return { ...submittal, decisionDate: submittal.decisionDate ?? getEventDate() };
  },

  getSideEffects: getPhotoDeletions,
};
