/** Renders the phone app's icons from the web app's mark. Run it after the mark changes. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PALETTES } from '@siltline/theme';
import sharp from 'sharp';

const FRONTEND_DIRECTORY = path.join(__dirname, '../frontend');
const ICON_PIXELS = 1024;

async function drawIcon(fileName: string, marginPixels: number): Promise<void> {
  const background = PALETTES.light.primary;
  await sharp(await readFile(path.join(FRONTEND_DIRECTORY, 'web/public/logo.svg')))
    .resize(ICON_PIXELS - 2 * marginPixels)
    .flatten({ background })
    .extend({
      top: marginPixels,
      right: marginPixels,
      bottom: marginPixels,
      left: marginPixels,
      background,
    })
    .toFile(path.join(FRONTEND_DIRECTORY, 'mobile/assets', fileName));
}

void drawIcon('icon.png', 0);
// Android masks all but the central two thirds of an adaptive icon.
void drawIcon('adaptive-icon.png', 192);
