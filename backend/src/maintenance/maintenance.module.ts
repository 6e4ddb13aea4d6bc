import { Module } from '@nestjs/common';
import { MapModule } from '../map/map.module';
import { ReportsModule } from '../reports/reports.module';
import { MaintenanceController } from './maintenance.controller';
import { MaintenanceService } from './maintenance.service';

@Module({
  imports: [MapModule, ReportsModule],
  controllers: [MaintenanceController],
  providers: [MaintenanceService],
})
export class MaintenanceModule {}
