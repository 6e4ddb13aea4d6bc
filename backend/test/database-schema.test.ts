import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { RESOURCE_NAMES, getDefinition } from '@siltline/domain/resources';
import { Database } from '../src/database/database';
import { BACKEND_DIRECTORY } from '../src/paths';
import { queryDatabase } from './harness';

const BASE_FIELDS = ['id', 'createdAt', 'createdBy', 'updatedAt', 'deletedAt'];
/** Only rules create these records, so their definitions have no fields. */
const READ_ONLY_FIELDS = {
  'template-versions': [
    'templateId',
    'version',
    'name',
    'sections',
    'items',
    'certificationStatement',
    'note',
  ],
  'activity-entries': ['projectId', 'resource', 'recordId', 'kind', 'text', 'details'],
};

let database;
beforeAll(async () => {
  database = await Database.connect(getSharedServer().databaseUrl);
});
afterAll(() => database.close());

it.each(RESOURCE_NAMES)('has one column for each field of %s', (resource) => {
  const { schema, serverFields } = getDefinition(resource);
  const expectedFields = [
    ...BASE_FIELDS,
    ...(READ_ONLY_FIELDS[resource] ?? Object.keys({ ...schema.shape, ...serverFields })),
  ];

  expect(database.catalog[resource].map((column) => column.field).sort()).toEqual(
    expectedFields.sort(),
  );
});

it.each(RESOURCE_NAMES.filter((resource) => getDefinition(resource).uniqueField))(
  'has a case-insensitive unique index for %s',
  async (resource) => {
    const { uniqueField } = getDefinition(resource);
    const column = database.catalog[resource].find(({ field }) => field === uniqueField);

    const indexes = await queryDatabase(
      'SELECT FROM pg_indexes WHERE tablename = $1 AND indexdef LIKE $2',
      [resource.replaceAll('-', '_'), `CREATE UNIQUE%lower(${column.name.replaceAll('"', '')})%`],
    );

    expect(indexes).toHaveLength(1);
  },
);

it('has migrations that produce schema.prisma', async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      require.resolve('prisma/build/index.js'),
      'migrate',
      'diff',
      '--from-config-datasource',
      '--to-schema=prisma/schema.prisma',
    ],
    {
      cwd: BACKEND_DIRECTORY,
      env: { ...process.env, DATABASE_URL: getSharedServer().databaseUrl },
    },
  );

  expect(stdout).toContain('No difference detected');
});
