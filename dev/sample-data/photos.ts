import { getPhotoUrl } from '@siltline/domain/schemas';
import type { PhotoParentType } from '@siltline/domain/schemas';
import { renderPhotoSvg } from './drawings';
import type { PhotoSubject } from './drawings';
import { getPointInParcel } from './geography';
import type { RecordWriter } from './timeline';
import type { Site, Town } from './town';

interface PhotoOptions {
  parentType: PhotoParentType;
  parentId: string;
  subject: PhotoSubject;
  showsDefect?: boolean;
  fileName?: string;
}

/** Creates a photo record in the state that it has after its upload, and returns its id. */
export async function attachPhoto(
  town: Town,
  site: Site,
  writer: RecordWriter,
  { subject, showsDefect = false, ...values }: PhotoOptions,
): Promise<string> {
  const [lng, lat] = getPointInParcel(site.parcel, site.random.drawNumber(0, 1, 2)).coordinates;
  const photo = await writer.createRecord('photo-records', {
    ...values,
    ...(!values.fileName && { lat, lng }),
  });
  town.repository.putRecord('photo-records', {
    ...photo,
    url: getPhotoUrl(photo.id),
    contentType: 'image/jpeg',
  });
  town.photoSvgsById.set(photo.id, renderPhotoSvg(subject, showsDefect));
  return photo.id;
}
