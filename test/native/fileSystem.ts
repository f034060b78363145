import { createTestPlatform } from '../testServices';

/** Real files in a temporary directory, for the adapters that take a `FileSystem`. */
export async function createTestFileSystem() {
  const { fileSystem, prepareStorage } = createTestPlatform();
  await prepareStorage();
  return fileSystem;
}
