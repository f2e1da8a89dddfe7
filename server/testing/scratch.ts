import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { inject, onTestFinished } from 'vitest';

export function scratchDir() {
  const dir = mkdtempSync(join(tmpdir(), 'forestry-test-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** A new, empty PostgreSQL database when the tests run on PostgreSQL, and otherwise nothing. */
export async function scratchDatabaseUrl() {
  const url = inject('postgresUrl');
  if (!url) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return url.replace(/postgres$/, name);
}
