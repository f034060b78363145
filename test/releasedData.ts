import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTestPlatform } from './testServices';

// The release with database and backup format 1 wrote these files. Never regenerate or edit them.
const FIXTURE_DIRECTORY = join(__dirname, 'fixtures/released-1');

/** A device whose data directory is a copy of the released one. Its database is not open yet. */
export function createReleasedPlatform() {
  const platform = createTestPlatform();
  cpSync(join(FIXTURE_DIRECTORY, 'phone/data'), platform.fileSystem.dataDirectory, {
    recursive: true,
  });
  return platform;
}

export function readReleasedArchive(fileName) {
  return readFileSync(join(FIXTURE_DIRECTORY, fileName));
}
