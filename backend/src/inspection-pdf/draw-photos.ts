import { describePhoto } from '@siltline/domain/checklists';
import type { PhotoRecord } from '@siltline/domain/schemas';
import { PDF_COLORS, reserveHeight } from '../pdf/render-pdf';
import type { Pdf } from '../pdf/render-pdf';
import { setTextStyle } from './draw-text';
import type { ResizedPhotos } from './resize-photos';

export interface PhotoSource {
  photos: PhotoRecord[];
  timeZone: string;
  resizedPhotos: ResizedPhotos;
}

const COLUMN_COUNT = 3;
/** In points. */
const FRAME = { width: 160, height: 120, gap: 12, captionHeight: 30 };

export const PHOTO_ROW_HEIGHT = FRAME.height + FRAME.captionHeight;

export function findPhotos(photos: PhotoRecord[], photoIds: readonly string[]): PhotoRecord[] {
  return photoIds.flatMap((photoId) => photos.find(({ id }) => id === photoId) ?? []);
}

async function drawPhoto(
  pdf: Pdf,
  photo: PhotoRecord,
  { x, y }: { x: number; y: number },
  source: PhotoSource,
): Promise<void> {
  const { width, height } = FRAME;
  const jpeg = await source.resizedPhotos.get(photo.id);
  pdf.rect(x, y, width, height).fill(PDF_COLORS.fill);
  setTextStyle(pdf, 'caption');
  if (jpeg) {
    pdf.image(jpeg, x, y, { fit: [width, height], align: 'center', valign: 'center' });
  } else {
    const message = photo.url ? 'Photo cannot be displayed' : 'Photo not uploaded yet';
    pdf.text(message, x, y + height / 2, { width, align: 'center', baseline: 'middle' });
  }
  pdf.text(describePhoto(photo, source.timeZone).join('\n'), x, y + height + 3, { width });
}

export async function drawPhotos(
  pdf: Pdf,
  photoIds: readonly string[],
  source: PhotoSource,
): Promise<void> {
  const photos = findPhotos(source.photos, photoIds);
  for (let startIndex = 0; startIndex < photos.length; startIndex += COLUMN_COUNT) {
    reserveHeight(pdf, PHOTO_ROW_HEIGHT);
    const { y } = pdf;
    for (const [columnIndex, photo] of photos
      .slice(startIndex, startIndex + COLUMN_COUNT)
      .entries()) {
      const x = pdf.page.margins.left + columnIndex * (FRAME.width + FRAME.gap);
      await drawPhoto(pdf, photo, { x, y }, source);
    }
    pdf.y = y + PHOTO_ROW_HEIGHT;
  }
}
