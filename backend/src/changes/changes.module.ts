import { Module } from '@nestjs/common';
import { ChangesController } from './changes.controller';
import { ChangesService } from './changes.service';
import { MissingWorkService } from './missing-work.service';

@Module({ controllers: [ChangesController], providers: [ChangesService, MissingWorkService] })
export class ChangesModule {}
