import { Module } from '@nestjs/common';
import type { DynamicModule } from '@nestjs/common';
import { LoggerModule } from 'nestjs-pino';
import { AuthModule } from './auth/auth.module';
import { CachePreloader } from './cache-preloader';
import { ChangesModule } from './changes/changes.module';
import { Configuration } from './configuration';
import { ContactsModule } from './contacts/contacts.module';
import { DatabaseModule } from './database/database.module';
import { ExportsModule } from './exports/exports.module';
import { HealthModule } from './health/health.module';
import { ImportsModule } from './imports/imports.module';
import { InspectionPdfModule } from './inspection-pdf/inspection-pdf.module';
import { MaintenanceModule } from './maintenance/maintenance.module';
import { MapModule } from './map/map.module';
import { PhotosModule } from './photos/photos.module';
import { RecordsModule } from './records/records.module';
import { ReportsModule } from './reports/reports.module';
import { SearchModule } from './search/search.module';
import { TilesModule } from './tiles/tiles.module';
import { UsersModule } from './users/users.module';

@Module({
  imports: [
    LoggerModule.forRoot({ forRoutes: ['{*path}'], useExisting: true }),
    DatabaseModule,
    HealthModule,
    AuthModule,
    UsersModule,
    ChangesModule,
    PhotosModule,
    SearchModule,
    ContactsModule,
    ReportsModule,
    MaintenanceModule,
    ImportsModule,
    ExportsModule,
    TilesModule,
    MapModule,
    InspectionPdfModule,
    // Last, because `/:resource` matches every path that no earlier module has taken.
    RecordsModule,
  ],
  providers: [CachePreloader],
})
export class AppModule {
  static forRoot(configuration: Configuration): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [{ provide: Configuration, useValue: configuration }],
      exports: [Configuration],
    };
  }
}
