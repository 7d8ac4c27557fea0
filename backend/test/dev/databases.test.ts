import pg from 'pg';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, findOrCreateDatabase } from '../../dev/databases.js';

const serverPool = new pg.Pool({ connectionString: process.env.DATABASE_URL });

afterAll(() => serverPool.end());

async function hasDatabase(name) {
  const { rowCount } = await serverPool.query('SELECT FROM pg_database WHERE datname = $1', [name]);
  return rowCount === 1;
}

it('drops a temporary database', async () => {
  const database = await createTemporaryDatabase();

  await database.drop();

  expect(await hasDatabase(database.name)).toBe(false);
});

it('drops a temporary database whose creator has exited when the next one is created', async () => {
  const orphaned = await createTemporaryDatabase();
  await orphaned.drop();
  await findOrCreateDatabase(orphaned.name);

  onTestFinished((await createTemporaryDatabase()).drop);

  expect(await hasDatabase(orphaned.name)).toBe(false);
});

it('keeps an idle temporary database whose creator is running', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);

  onTestFinished((await createTemporaryDatabase()).drop);

  expect(await hasDatabase(database.name)).toBe(true);
});
