import { createRequire } from 'node:module';
import path from 'node:path';
import { runner } from 'node-pg-migrate';

// Resolved through the package name, so the path is the same from source and from the bundle.
const PACKAGE_FILE = createRequire(import.meta.url).resolve('@plinth/server/package.json');

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: path.join(path.dirname(PACKAGE_FILE), 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
