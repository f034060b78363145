import { DATABASE_FILE_NAME } from '../../src/constants/database';
import type { PdfPrinter, SqlConnection, SqlRow, SqlValue } from '../../src/types/platform';
import { getRequiredValue } from '../../src/utils/collections';
import type { NodeStorage } from '../node/nodeStorage';
import { assertInsideDirectory } from '../node/paths';

/** The functions that the browser stand-ins call on the dev server. */
export type Procedures = Omit<
  NodeStorage['fileSystem'],
  'dataDirectory' | 'cacheDirectory' | 'getFileUri'
> &
  NodeStorage['archiver'] &
  NodeStorage['imageResizer'] &
  PdfPrinter & {
    getDirectories(): Promise<{ dataDirectory: string; cacheDirectory: string }>;
    prepareStorage(): Promise<void>;
    openSqlConnection(fileName: string): Promise<void>;
    closeSqlConnection(fileName?: string): Promise<void>;
    executeSql(sql: string, parameters: SqlValue[], fileName?: string): Promise<SqlRow[]>;
  };

/** The indexes of each procedure's path arguments, which must lie inside the data directory. */
export const PATH_ARGUMENT_INDEXES: Record<keyof Procedures, number[]> = {
  closeSqlConnection: [],
  copyFile: [0, 1],
  createArchive: [0, 1],
  createDirectory: [0],
  deletePath: [0],
  executeSql: [],
  exists: [0],
  extractEntries: [0, 2],
  getDirectories: [],
  getFileSize: [0],
  hashFile: [0],
  listDirectory: [0],
  listEntries: [0],
  moveFile: [0, 1],
  openSqlConnection: [],
  prepareStorage: [],
  printHtml: [],
  readFile: [0],
  readFileHeader: [0],
  resizeImage: [0],
  appendFile: [0],
  writeFile: [0],
};

/** Writes the automatic copy. Its parameter is the target path. */
const COPY_STATEMENT = 'VACUUM INTO ?';
/** These statements can open a file outside the data directory. */
const FILE_ACCESS_STATEMENT = /\b(ATTACH|VACUUM)\b/i;

export function createProcedures(storage: NodeStorage, { printHtml }: PdfPrinter): Procedures {
  const { dataDirectory, cacheDirectory } = storage.fileSystem;
  const sqlConnections = new Map<string, SqlConnection>();

  return {
    ...storage.fileSystem,
    ...storage.archiver,
    ...storage.imageResizer,
    printHtml,
    getDirectories: async () => ({ dataDirectory, cacheDirectory }),
    prepareStorage: storage.prepareStorage,
    async openSqlConnection(fileName) {
      assertInsideDirectory(dataDirectory, `${dataDirectory}/${fileName}`);
      sqlConnections.set(fileName, await storage.openSqlConnection(fileName));
    },
    closeSqlConnection: storage.closeSqlConnection,
    async executeSql(sql, parameters, fileName = DATABASE_FILE_NAME) {
      if (sql === COPY_STATEMENT) {
        assertInsideDirectory(dataDirectory, String(parameters[0]));
      } else if (FILE_ACCESS_STATEMENT.test(sql)) {
        throw new Error(`Statement is not permitted: sql=${sql}`);
      }
      return getRequiredValue(sqlConnections, fileName).execute(sql, parameters);
    },
  };
}
