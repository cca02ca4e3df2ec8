import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

/** Relative to the repository root. It has one subdirectory for each released version. */
export const FIXTURE_DIRECTORY = 'dev/releases/fixtures';

export type FixtureName =
  'apiSamples.json' | 'database.sql' | 'migrationChecksums.json' | 'phoneStorage.json';

export function listReleasedVersions(): string[] {
  return readdirSync(FIXTURE_DIRECTORY).filter(name => /^\d/.test(name));
}

export function readFixture(version: string, fixtureName: FixtureName): string {
  return readFileSync(path.join(FIXTURE_DIRECTORY, version, fixtureName), 'utf8');
}
