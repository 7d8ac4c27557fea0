import { randomBytes } from 'node:crypto';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigError, throwConnectionError } from '../src/config/ConfigError.js';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from '../src/database/migrations.js';
import type { Database } from '../src/database/query.js';

const CONNECTION_TIMEOUT_MS = 10_000;

export interface ManagedDatabase {
  name: string;
  url: string;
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

async function queryServer(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getServerUrl().href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch(throwConnectionError);
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

function describeDatabase(name: string): ManagedDatabase {
  const url = getServerUrl();
  url.pathname = name;
  return {
    name,
    url: url.href,
    async drop() {
      await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
    },
  };
}

async function createDatabase(name: string, templateName = 'template0'): Promise<ManagedDatabase> {
  await queryServer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
  return describeDatabase(name);
}

export async function findOrCreateDatabase(name: string): Promise<ManagedDatabase> {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [name]);
  return rowCount === 0 ? createDatabase(name) : describeDatabase(name);
}

/** Creates a database with a random name: empty, or a copy of `templateName`. */
export function createTemporaryDatabase(templateName?: string): Promise<ManagedDatabase> {
  return createDatabase(`alongside_temporary_${randomBytes(6).toString('hex')}`, templateName);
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
