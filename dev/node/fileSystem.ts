import { createHash } from 'node:crypto';
import { constants, createReadStream, existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';
import type { FileSystem } from '../../src/types/platform';

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  return {
    dataDirectory: `${rootDirectory}/data`,
    cacheDirectory: `${rootDirectory}/cache`,
    getFileUri: path => pathToFileURL(path).href,
    exists: async path => existsSync(path),
    getFileSize: async path => (await fs.stat(path)).size,
    async hashFile(path) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(path), hash);
      return hash.digest('hex');
    },
    async listDirectory(path) {
      const names = await fs.readdir(path);
      return Promise.all(
        names.map(async name => ({ name, sizeBytes: (await fs.stat(`${path}/${name}`)).size })),
      );
    },
    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true });
    },
    copyFile: (sourcePath, targetPath) =>
      fs.copyFile(sourcePath, targetPath, constants.COPYFILE_EXCL),
    async moveFile(sourcePath, targetPath) {
      // iOS refuses to overwrite a file.
      if (existsSync(targetPath)) {
        throw new Error(`File exists: targetPath=${targetPath}`);
      }
      await fs.rename(sourcePath, targetPath);
    },
    deletePath: path => fs.rm(path, { recursive: true, force: true }),
    readFile: (path, encoding) => fs.readFile(path, encoding),
    readFileHeader: async (path, byteCount) =>
      Array.from(await buffer(createReadStream(path, { end: byteCount - 1 }))),
    appendFile: (path, base64) => fs.appendFile(path, base64, 'base64'),
    writeFile: (path, content, encoding) => fs.writeFile(path, content, encoding),
  };
}
