import { DATABASE_FILE_NAME } from '../../src/constants/database';
import type { PlatformServices } from '../../src/types/platform';
import { nodeArchiver } from './archiver';
import { createNodeFileSystem } from './fileSystem';
import { createNodeImageResizer } from './imageResizer';
import { openNodeSqlConnection, type NodeSqlConnection } from './sqlConnection';

/** One device's files and database, shared by the preview, the tests and the benchmarks. */
export interface NodeStorage extends Pick<
  PlatformServices,
  | 'prepareStorage'
  | 'openSqlConnection'
  | 'closeSqlConnection'
  | 'fileSystem'
  | 'archiver'
  | 'imageResizer'
> {
  /** Holds the output of the pickers, the resizer and the printer, as the device's tmp does. */
  temporaryDirectory: string;
}

export function createNodeStorage(rootDirectory: string): NodeStorage {
  const fileSystem = createNodeFileSystem(rootDirectory);
  const temporaryDirectory = `${rootDirectory}/davit-tmp`;
  const sqlConnections = new Map<string, NodeSqlConnection>();

  return {
    fileSystem,
    temporaryDirectory,
    archiver: nodeArchiver,
    imageResizer: createNodeImageResizer(temporaryDirectory),
    async prepareStorage() {
      await fileSystem.deletePath(temporaryDirectory);
      for (const directory of [
        fileSystem.dataDirectory,
        fileSystem.cacheDirectory,
        temporaryDirectory,
      ]) {
        await fileSystem.createDirectory(directory);
      }
    },
    async openSqlConnection(fileName = DATABASE_FILE_NAME) {
      // Closing rolls back a transaction that the previous launch left open, as process death does.
      sqlConnections.get(fileName)?.close();
      const sqlConnection = openNodeSqlConnection(`${fileSystem.dataDirectory}/${fileName}`);
      sqlConnections.set(fileName, sqlConnection);
      return sqlConnection;
    },
    async closeSqlConnection(fileName = DATABASE_FILE_NAME) {
      sqlConnections.get(fileName)?.close();
    },
  };
}
