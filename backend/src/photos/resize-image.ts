import sharp from 'sharp';

/** A file of a few kilobytes can declare a size that takes gigabytes to decode. */
const MAX_BUFFERED_PIXEL_COUNT = 25_000_000;

// The cache would keep decoded images in memory, although each is rarely read twice.
sharp.cache(false);

/** Returns a JPEG of at most `maxSizePixels` a side. Rejects when the file is damaged or too large. */
export async function resizeImage(filePath: string, maxSizePixels: number): Promise<Buffer> {
  const { format, isProgressive } = await sharp(filePath).metadata();
  // Only a baseline JPEG, which is what cameras write, is always decoded in small strips.
  const limitInputPixels = (format === 'jpeg' && !isProgressive) || MAX_BUFFERED_PIXEL_COUNT;
  return sharp(filePath, { autoOrient: true, limitInputPixels })
    .resize(maxSizePixels, maxSizePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}
