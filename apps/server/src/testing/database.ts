import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import postgres from 'postgres';

export interface TestDatabase {
  url: string | undefined;
  dataDir: string;
  remove(): Promise<void>;
}

/** An empty data folder and database: on the server at TEST_DATABASE_URL, or else embedded. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env['TEST_DATABASE_URL'];
  return serverUrl ? createOnServer(serverUrl) : createEmbeddedTestDatabase();
}

export async function createEmbeddedTestDatabase(): Promise<TestDatabase> {
  const folder = await createFolder();
  // Copying the cluster that `database-template.ts` made is many times quicker than initdb.
  const template = process.env['TEST_DATABASE_TEMPLATE'];
  if (template) await cp(template, join(folder.dataDir, 'postgres'), { recursive: true });
  return folder;
}

async function createOnServer(serverUrl: string): Promise<TestDatabase> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name} encoding 'UTF8' template template0`);
  const url = new URL(serverUrl);
  url.pathname = name;
  const folder = await createFolder();
  return {
    url: url.href,
    dataDir: folder.dataDir,
    async remove() {
      await administer(serverUrl, `drop database if exists ${name} with (force)`);
      await folder.remove();
    },
  };
}

async function createFolder(): Promise<TestDatabase> {
  const dataDir = await mkdtemp(join(tmpdir(), 'coursemate-test-'));
  return { url: undefined, dataDir, remove: () => rm(dataDir, { recursive: true, force: true }) };
}

async function administer(serverUrl: string, statement: string): Promise<void> {
  const sql = postgres(serverUrl, { max: 1, onnotice: () => {} });
  await sql.unsafe(statement).finally(() => sql.end());
}
