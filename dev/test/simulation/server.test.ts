import { withConnection } from '../../testing/postgres';
import { startTestServer } from '../../testing/server';
import { createServerBackend } from './backends';
import { findFirstFailure, listSeeds, runSeeds } from './run-seeds';

jest.setTimeout(180_000);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const createBackend = () => createServerBackend(server);
const runStatement = (text) => withConnection(server.databaseUrl, (client) => client.query(text));

/**
 * Breaks the unchanged server from inside its database.
 *
 * @param firstSeed A seed determines its record ids, so it can run only once in a database.
 */
async function findFailureWithTrigger(event, assignment, firstSeed) {
  await runStatement(`
    CREATE FUNCTION add_defect() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN ${assignment}; RETURN NEW; END $$;
    CREATE TRIGGER defect BEFORE ${event} FOR EACH ROW EXECUTE FUNCTION add_defect()`);
  return findFirstFailure(createBackend, { firstSeed }).finally(() =>
    runStatement('DROP FUNCTION add_defect CASCADE'),
  );
}

describe('five phones on the server', () => {
  it('keep every invariant under faults', async () => {
    const { failures } = await runSeeds(listSeeds(5), createBackend);

    expect(failures).toEqual([]);
  });

  it('fail when the server forgets mutation ids', async () => {
    const failure = await findFailureWithTrigger(
      'INSERT ON applied_mutations',
      'NEW.mutation_id = gen_random_uuid()',
      100,
    );

    expect(failure).toMatch(/Applied/);
  });

  it('fail when a write commits with a time before the last cursor', async () => {
    const failure = await findFailureWithTrigger(
      'UPDATE ON bmps',
      "NEW.updated_at = OLD.updated_at + interval '1 millisecond'",
      200,
    );

    expect(failure).toMatch(/differs from the server/);
  });
});
