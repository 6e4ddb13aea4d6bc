import { Controller, Get, ServiceUnavailableException } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Public } from '../auth/decorators';
import { Database } from '../database/database';

@ApiTags('health')
@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @ApiOperation({ summary: '200 when the database answers, otherwise 503', security: [] })
  async getHealth(): Promise<{ status: 'ok' }> {
    await this.database.prisma.$queryRaw`SELECT 1`.catch((cause: unknown) => {
      throw new ServiceUnavailableException('The database does not answer.', { cause });
    });
    return { status: 'ok' };
  }
}
