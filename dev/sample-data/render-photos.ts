import sharp from 'sharp';
import type { SampleTown } from './index';

/** The JPEG file of each photo, by photo id. Node only. */
export async function renderPhotoFiles({
  photoSvgsById,
}: SampleTown): Promise<Map<string, Buffer>> {
  const filesBySvg = new Map<string, Buffer>();
  const filesById = new Map<string, Buffer>();
  for (const [photoId, svg] of photoSvgsById) {
    const file = filesBySvg.get(svg) ?? (await sharp(Buffer.from(svg)).jpeg().toBuffer());
    filesBySvg.set(svg, file);
    filesById.set(photoId, file);
  }
  return filesById;
}
