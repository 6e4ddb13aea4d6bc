import { describePhoto } from '@siltline/domain/checklists';
import type { PhotoRecord } from '@siltline/domain/schemas';
import { resizeImage } from '../photos/resize-image';
import { PDF_COLORS, reserveHeight } from '../pdf/render-pdf';
import type { Pdf } from '../pdf/render-pdf';
import { setTextStyle } from './draw-text';

export interface PhotoSource {
  photos: PhotoRecord[];
  timeZone: string;
  getFilePath: (photoId: string) => string;
}

const COLUMN_COUNT = 3;
/** In points. */
const FRAME = { width: 160, height: 120, gap: 12, captionHeight: 30 };
/** Sharp when printed or enlarged on screen, and small enough to email dozens. */
const MAX_SIZE_PIXELS = 1000;

export const PHOTO_ROW_HEIGHT = FRAME.height + FRAME.captionHeight;

async function drawPhoto(
  pdf: Pdf,
  photo: PhotoRecord,
  { x, y }: { x: number; y: number },
  source: PhotoSource,
): Promise<void> {
  const { width, height } = FRAME;
  const isImage = photo.contentType?.startsWith('image/');
  const filePath = source.getFilePath(photo.id);
  // One missing or undecodable file must not prevent printing the rest.
  const jpeg = isImage ? await resizeImage(filePath, MAX_SIZE_PIXELS).catch(() => null) : null;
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
  const photos = photoIds.flatMap(
    (photoId) => source.photos.find(({ id }) => id === photoId) ?? [],
  );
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
