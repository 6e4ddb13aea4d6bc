import { defineConfig } from 'prisma/config';

// The CLI loads this file before its update check, which would contact Prisma's servers.
process.env.CHECKPOINT_DISABLE = '1';

export default defineConfig({
  schema: 'prisma/schema.prisma',
  migrations: { path: 'prisma/migrations' },
  datasource: { url: process.env.DATABASE_URL },
});
