import { Module } from '@nestjs/common';
import { DashboardService } from './dashboard.service';
import { BmpInventoryCache } from './inventory-cache';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({
  controllers: [ReportsController],
  providers: [BmpInventoryCache, DashboardService, ReportsService],
  exports: [BmpInventoryCache, DashboardService, ReportsService],
})
export class ReportsModule {}
