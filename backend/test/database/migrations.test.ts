import { expect, it } from 'vitest';
import { listPendingMigrations } from '../../src/database/migrations.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

it('lists only the migration that the database has not recorded', async () => {
  await server.pool.query("DELETE FROM pgmigrations WHERE name = '003_steps'");

  expect(await listPendingMigrations(server.pool)).toEqual(['003_steps.sql']);
});
