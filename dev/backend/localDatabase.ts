import { createPool } from '@app/server/src/database/connection';
import { DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const DUPLICATE_DATABASE_CODE = '42P04';

/** Only used to create and drop other databases on the same PostgreSQL server. */
const maintenanceUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export class PostgresUnreachableError extends Error {
  constructor({ code, message }: NodeJS.ErrnoException) {
    const { host } = new URL(maintenanceUrl);
    super(
      `PostgreSQL is unreachable at ${host} (${message || code}); start it or set DATABASE_URL.`,
    );
  }
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const pool = createPool(maintenanceUrl);
  const client = await pool.connect().catch((error: Error) => {
    throw new PostgresUnreachableError(error);
  });
  try {
    await client.query(statement);
  } finally {
    client.release();
    await pool.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureLocalDatabase(name: string): Promise<string> {
  try {
    await runMaintenanceStatement(
      `create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === DUPLICATE_DATABASE_CODE)) throw error;
  }
  const url = new URL(maintenanceUrl);
  url.pathname = name;
  return url.href;
}

export function dropLocalDatabase(name: string): Promise<void> {
  return runMaintenanceStatement(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}
