import { randomBytes } from 'node:crypto';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigError, throwConnectionError } from '../src/config/ConfigError.js';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from '../src/database/migrations.js';
import type { Database } from '../src/database/query.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const TEMPORARY_NAME_PREFIX = 'alongside_tmp_';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

const SELECT_ORPHANED_DATABASES = `
  SELECT datname AS name FROM pg_database
  WHERE starts_with(datname, $1) AND pg_get_userbyid(datdba) = current_user AND NOT EXISTS (
    SELECT FROM pg_stat_activity activity
    WHERE usename IS NOT NULL AND pg_database.datname IN (application_name, activity.datname))`;

interface ManagedDatabase {
  name: string;
  url: string;
}

interface TemporaryDatabase extends ManagedDatabase {
  drop(): Promise<void>;
}

function getServerUrl(): URL {
  const { DATABASE_URL: serverUrl = '' } = process.env;
  if (!URL.canParse(serverUrl)) {
    throw new ConfigError(
      'Set DATABASE_URL to a role that may create databases: postgres://user:password@localhost:5432/postgres',
    );
  }
  return new URL(serverUrl);
}

async function connectToServer(applicationName: string): Promise<pg.Client> {
  const url = getServerUrl();
  url.searchParams.set('application_name', applicationName);
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch(throwConnectionError);
  return client;
}

function describeDatabase(name: string): ManagedDatabase {
  const url = getServerUrl();
  url.pathname = name;
  return { name, url: url.href };
}

async function createDatabase(
  client: pg.Client,
  name: string,
  templateName = 'template0',
): Promise<void> {
  try {
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)}
       TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_CODE) {
      throw new ConfigError('The role in DATABASE_URL must have the CREATEDB privilege');
    }
    throw error;
  }
}

/**
 * PostgreSQL waits up to 5 seconds for connections to close. For a non-superuser, `WITH (FORCE)`
 * would fail while an autovacuum worker is connected.
 */
async function dropDatabase(client: pg.Client, name: string): Promise<void> {
  await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
}

export async function findOrCreateDatabase(name: string): Promise<ManagedDatabase> {
  const client = await connectToServer(name);
  try {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await createDatabase(client, name);
    }
  } finally {
    await client.end();
  }
  return describeDatabase(name);
}

/**
 * Creates a database with a random name: empty, or a copy of `templateName`. Until `drop`, a
 * connection with that `application_name` marks it as in use. A temporary database without one
 * was left by an interrupted process, and is dropped here.
 */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = TEMPORARY_NAME_PREFIX + randomBytes(6).toString('hex');
  const client = await connectToServer(name);
  try {
    const orphans = await client.query<{ name: string }>(SELECT_ORPHANED_DATABASES, [
      TEMPORARY_NAME_PREFIX,
    ]);
    for (const orphan of orphans.rows) {
      await dropDatabase(client, orphan.name);
    }
    await createDatabase(client, name, templateName);
  } catch (error) {
    await client.end();
    throw error;
  }
  return {
    ...describeDatabase(name),
    drop: () => dropDatabase(client, name).finally(() => client.end()),
  };
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: MIGRATIONS_TABLE,
    direction: 'up',
    log: () => undefined,
  });
}

/** Returns the quoted name of every application table, from the catalogue. */
export async function listTableNames(database: Database): Promise<string[]> {
  const { rows } = await database.query<{ name: string }>(
    `SELECT quote_ident(tablename) AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> $1 ORDER BY tablename`,
    [MIGRATIONS_TABLE],
  );
  return rows.map((row) => row.name);
}

export async function deleteAllRows(database: Database): Promise<void> {
  // Deleting users first cascades to their rows, so no foreign key blocks a later statement.
  for (const tableName of ['users', ...(await listTableNames(database))]) {
    await database.query(`DELETE FROM ${tableName}`);
  }
}
