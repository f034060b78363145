import { chunk } from 'es-toolkit';
import { Platform } from 'react-native';
import { BEST_COMPRESSION, listContents, unzip, zip } from 'react-native-zip-archive';
import type { Archiver, FileSystem } from '../types/platform';

// iOS compares each entry with each requested name, and releases the strings that it creates for
// this only when `unzip` returns. Batches limit that memory.
const EXTRACT_BATCH_SIZE = 100;

/** Android treats a backslash in an entry name as a separator, and iOS keeps it in the file name. */
function toRelativePath(entryName: string): string {
  return Platform.OS === 'android' ? entryName.replaceAll('\\', '/') : entryName;
}

export function createArchiver(fileSystem: FileSystem): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath) {
      // Android would add to an existing archive.
      await fileSystem.deletePath(archivePath);
      // The level shrinks `data.json`. A JPEG takes the same time at every level.
      await zip(sourceDirectory, archivePath, BEST_COMPRESSION);
    },

    async listEntries(archivePath) {
      return (await listContents(archivePath)).map(({ path, size, isDirectory, isEncrypted }) => ({
        name: path,
        sizeBytes: size,
        isDirectory,
        isEncrypted,
      }));
    },

    // zip4j on Android and minizip on iOS check the CRC-32 of each entry, and `unzip` then rejects.
    async extractEntries(archivePath, entryNames, outputDirectory) {
      for (const entries of chunk(entryNames, EXTRACT_BATCH_SIZE)) {
        await unzip(archivePath, outputDirectory, { entries });
      }
      return entryNames.map(name => `${outputDirectory}/${toRelativePath(name)}`);
    },
  };
}
