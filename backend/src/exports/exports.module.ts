import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { ArchiveController } from './archive.controller';
import { ArchiveService } from './archive.service';
import { ExportsController } from './exports.controller';
import { ExportsService } from './exports.service';

@Module({
  imports: [AuthModule],
  // `/exports/archive` must be registered before `/exports/:resource`.
  controllers: [ArchiveController, ExportsController],
  providers: [ArchiveService, ExportsService],
  exports: [ExportsService],
})
export class ExportsModule {}
