import { parseArgs } from 'node:util';
import { readDatabaseUrl } from './configuration';
import { Database } from './database/database';
import { applyMigrations } from './database/migrations';
import { ADMIN_COMMANDS } from './organizations/admin-commands';
import { runProgram } from './run-program';

const TEXT_OPTION = { type: 'string', default: '' } as const;

function describeUsage(): string {
  const lines = ADMIN_COMMANDS.map(({ name, requiredOptions }) => {
    const options = requiredOptions.map((option) => ` --${option} ${option.toUpperCase()}`);
    return `  npm run admin -- ${name}${options.join('')}`;
  });
  return ['Usage:', ...lines].join('\n');
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { name: TEXT_OPTION, 'time-zone': TEXT_OPTION, email: TEXT_OPTION },
  });
  const command = ADMIN_COMMANDS.find(({ name }) => name === positionals.join(' '));
  if (!command?.requiredOptions.every((option) => values[option])) throw new Error(describeUsage());

  const databaseUrl = readDatabaseUrl(process.env);
  await applyMigrations(databaseUrl);
  const database = await Database.connect(databaseUrl);
  console.log(await command.run(database, values).finally(() => database.close()));
}

runProgram(runCommand);
