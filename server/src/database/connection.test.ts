import { sql } from 'kysely';
import { createTemporaryDatabase, dropDatabase } from '@/dev/backend/databases';
import { createLogger } from '../logger';
import { type AdvisoryLocks, createAdvisoryLocks } from './advisory-locks';
import { connectPool, createDatabase } from './connection';
import type { Database } from './schema';

const logger = createLogger('silent');
let databaseUrl: string;
let database: Database;
let firstInstance: AdvisoryLocks;
let secondInstance: AdvisoryLocks;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  database = createDatabase(await connectPool(databaseUrl, 1, logger));
  firstInstance = createAdvisoryLocks(databaseUrl, logger);
  secondInstance = createAdvisoryLocks(databaseUrl, logger);
});

afterAll(async () => {
  await Promise.all([database.destroy(), firstInstance.close(), secondInstance.close()]);
  await dropDatabase(databaseUrl);
});

it('prepares a repeated statement once', async () => {
  await sql`select ${1}::integer as repeated`.execute(database);
  await sql`select ${2}::integer as repeated`.execute(database);

  const { rows } = await sql`select statement from pg_prepared_statements`.execute(database);

  expect(rows).toEqual([{ statement: 'select $1::integer as repeated' }]);
});

it('prepares a statement again after a migration has changed its columns', async () => {
  const selectRow = sql`select * from example where id = ${1}`;
  await sql`create table example as select 1 as id`.execute(database);
  await selectRow.execute(database);
  await sql`alter table example add column name text`.execute(database);
  await expect(selectRow.execute(database)).rejects.toMatchObject({ code: '0A000' });

  const { rows } = await selectRow.execute(database);

  expect(rows).toEqual([{ id: 1, name: null }]);
});

it('gives each of several concurrent lock calls its own result', async () => {
  const tryLocks = (): Promise<unknown> =>
    Promise.all(
      ['a', 'b', 'c', 'd'].map((key) => secondInstance.tryWithLock(key, async () => key)),
    );

  const result = await firstInstance.tryWithLock('c', tryLocks);

  expect(result).toEqual({
    isAcquired: true,
    value: [
      { isAcquired: true, value: 'a' },
      { isAcquired: true, value: 'b' },
      { isAcquired: false },
      { isAcquired: true, value: 'd' },
    ],
  });
});
