import { readFileSync } from 'node:fs';
import { Controller, Get, Header, Param, StreamableFile } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { createNotFoundError } from '@siltline/domain/errors';
import manifest from '@siltline/tiles/manifest.json';
import { unzipSync } from 'fflate';
import { Public } from '../auth/decorators';

@ApiTags('map')
@Controller('tiles')
export class TilesController {
  private readonly imagesByPath = unzipSync(
    readFileSync(require.resolve('@siltline/tiles/tiles.zip')),
  );

  /** Public, because an `img` element sends no token and tiles hold no records. */
  @Get(':z/:x/:y')
  @Public()
  @Header('Cache-Control', 'public, max-age=86400')
  @ApiOperation({ summary: 'Read a tile of the bundled base map' })
  getTile(@Param('z') z: string, @Param('x') x: string, @Param('y') y: string): StreamableFile {
    const image = this.imagesByPath[`${z}/${x}/${y}`];
    if (!image) throw createNotFoundError('tile');
    return new StreamableFile(image, { type: manifest.contentType });
  }
}
