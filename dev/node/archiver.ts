import { unzipSync, zipSync, type Zippable } from 'fflate';
import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import type { ArchiveEntry, Archiver } from '../../src/types/platform';
import { assertInsideDirectory } from './paths';

export const nodeArchiver: Archiver = {
  async createArchive(sourceDirectory, archivePath) {
    const files: Zippable = {};
    for (const relativePath of await readdir(sourceDirectory, { recursive: true })) {
      const path = join(sourceDirectory, relativePath);
      if ((await stat(path)).isFile()) {
        files[relativePath.replaceAll(sep, '/')] = new Uint8Array(await readFile(path));
      }
    }
    await writeFile(archivePath, zipSync(files, { level: 1 }));
  },

  async listEntries(archivePath) {
    const entries: ArchiveEntry[] = [];
    unzipSync(await readFile(archivePath), {
      filter({ name, originalSize }) {
        // fflate does not report encryption; an encrypted entry fails when it is extracted.
        entries.push({
          name,
          sizeBytes: originalSize,
          isDirectory: name.endsWith('/'),
          isEncrypted: false,
        });
        return false;
      },
    });
    return entries;
  },

  async extractEntries(archivePath, entryNames, outputDirectory) {
    const requestedNames = new Set(entryNames);
    const files = unzipSync(await readFile(archivePath), {
      filter: ({ name }) => requestedNames.has(name),
    });
    const paths = entryNames.map(name => `${outputDirectory}/${name}`);
    for (const [index, path] of paths.entries()) {
      assertInsideDirectory(outputDirectory, path);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, files[entryNames[index]]);
    }
    return paths;
  },
};
