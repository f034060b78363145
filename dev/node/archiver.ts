import { unzipSync, zipSync, type Zippable } from 'fflate';
import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import { crc32 } from 'node:zlib';
import type { ArchiveEntry, Archiver } from '../../src/types/platform';
import { assertInsideDirectory } from './paths';

const CENTRAL_HEADER_SIGNATURE = Buffer.from('PK\x01\x02', 'latin1');
const CENTRAL_HEADER_CRC_OFFSET = 16;
const CENTRAL_HEADER_NAME_OFFSET = 46;

/**
 * Returns the CRC-32 of the last `entryCount` central directory headers, in archive order. fflate
 * neither checks nor reports it.
 */
function listChecksums(archive: Buffer, entryCount: number): number[] {
  let offset = archive.length;
  return Array.from({ length: entryCount }, () => {
    offset = archive.lastIndexOf(CENTRAL_HEADER_SIGNATURE, offset - CENTRAL_HEADER_NAME_OFFSET);
    return archive.readUInt32LE(offset + CENTRAL_HEADER_CRC_OFFSET);
  }).reverse();
}

export const nodeArchiver: Archiver = {
  async createArchive(sourceDirectory, archivePath) {
    const files: Zippable = {};
    for (const relativePath of await readdir(sourceDirectory, { recursive: true })) {
      const path = join(sourceDirectory, relativePath);
      if ((await stat(path)).isFile()) {
        files[relativePath.replaceAll(sep, '/')] = new Uint8Array(await readFile(path));
      }
    }
    await writeFile(archivePath, zipSync(files, { level: 9 }));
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
    const archive = await readFile(archivePath);
    const allNames: string[] = [];
    const files = unzipSync(archive, {
      filter({ name }) {
        allNames.push(name);
        return requestedNames.has(name);
      },
    });
    // The native libraries reject an entry whose checksum does not match.
    for (const [index, checksum] of listChecksums(archive, allNames.length).entries()) {
      const name = allNames[index];
      if (requestedNames.has(name) && crc32(files[name]) !== checksum) {
        throw new Error(`Checksum mismatch: entryName=${name}`);
      }
    }
    const paths = entryNames.map(name => `${outputDirectory}/${name}`);
    for (const [index, path] of paths.entries()) {
      assertInsideDirectory(outputDirectory, path);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, files[entryNames[index]]);
    }
    return paths;
  },
};
