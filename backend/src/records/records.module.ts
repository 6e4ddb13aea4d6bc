import { Global, Module } from '@nestjs/common';
import { MutationsService } from './mutations.service';
import { RecordListService } from './record-list.service';
import { RecordsController } from './records.controller';

@Global()
@Module({
  controllers: [RecordsController],
  providers: [MutationsService, RecordListService],
  exports: [RecordListService],
})
export class RecordsModule {}
