import BlobUtil from 'react-native-blob-util';
import type { FileSystem } from '../types/platform';
import { createId } from '../utils/ids';
import { DATA_DIRECTORY_NAME } from './dataDirectory';
import { toFileUri } from './fileUri';

const { fs } = BlobUtil;

export const fileSystem: FileSystem = {
  dataDirectory: `${fs.dirs.DocumentDir}/${DATA_DIRECTORY_NAME}`,
  cacheDirectory: fs.dirs.CacheDir,
  getFileUri: toFileUri,
  exists: path => fs.exists(path),
  getFileSize: async path => (await fs.stat(path)).size,
  hashFile: path => fs.hash(path, 'sha256'),

  async listDirectory(path) {
    // Despite its types, `lstat` returns sizes as strings, and on Android null for a file that
    // was deleted during the call.
    return (await fs.lstat(path))
      .filter(entry => entry !== null)
      .map(({ filename, size }) => ({ name: filename, sizeBytes: Number(size) }));
  },

  async createDirectory(path) {
    try {
      await fs.mkdir(path);
    } catch (error) {
      // `mkdir` rejects if the directory exists.
      if (!(await fs.isDir(path))) {
        throw error;
      }
    }
  },

  async copyFile(sourcePath, targetPath) {
    // A failed copy leaves a partial file on Android, which must never be found at `targetPath`.
    const partialPath = `${targetPath}.${createId()}`;
    try {
      await fs.cp(sourcePath, partialPath);
      await fs.mv(partialPath, targetPath);
    } catch (error) {
      await fileSystem.deletePath(partialPath);
      throw error;
    }
  },

  async moveFile(sourcePath, targetPath) {
    await fs.mv(sourcePath, targetPath);
  },

  async deletePath(path) {
    try {
      await fs.unlink(path);
    } catch (error) {
      // On Android `unlink` rejects if the path does not exist.
      if (await fs.exists(path)) {
        throw error;
      }
    }
  },

  async readFile(path, encoding) {
    const content: unknown = await fs.readFile(path, encoding);
    // For invalid UTF-8, iOS resolves without a string.
    if (typeof content !== 'string') {
      throw new Error(`File cannot be decoded: encoding=${encoding}`);
    }
    return content;
  },

  async readFileHeader(path, byteCount) {
    const headerPath = `${fileSystem.cacheDirectory}/${createId()}`;
    try {
      await fs.slice(path, headerPath, 0, byteCount);
      const signedBytes: number[] = await fs.readFile(headerPath, 'ascii');
      return Array.from(Uint8Array.from(signedBytes));
    } finally {
      await fileSystem.deletePath(headerPath);
    }
  },

  async appendFile(path, base64) {
    await fs.appendFile(path, base64, 'base64');
  },
  writeFile: (path, content, encoding) => fs.writeFile(path, content, encoding),
};
