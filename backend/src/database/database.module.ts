import { Global, Module } from '@nestjs/common';
import type { OnApplicationShutdown } from '@nestjs/common';
import { Configuration } from '../configuration';
import { Database } from './database';

@Global()
@Module({
  providers: [
    {
      provide: Database,
      inject: [Configuration],
      useFactory: ({ databaseUrl, databasePoolSize }: Configuration) =>
        Database.connect(databaseUrl, databasePoolSize),
    },
  ],
  exports: [Database],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly database: Database) {}

  onApplicationShutdown(): Promise<void> {
    return this.database.close();
  }
}
