import type { PdfPrinter, SqlConnection, SqlRow, SqlValue } from '../../src/types/platform';
import type { NodeStorage } from '../node/nodeStorage';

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
    openSqlConnection(): Promise<void>;
    executeSql(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  };

/** The indexes of each procedure's path arguments, which must lie inside the data directory. */
export const PATH_ARGUMENT_INDEXES: Record<keyof Procedures, number[]> = {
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

/** These statements can open a file outside the data directory. The app uses neither. */
const FILE_ACCESS_STATEMENT = /\b(ATTACH|VACUUM)\b/i;

export function createProcedures(storage: NodeStorage, { printHtml }: PdfPrinter): Procedures {
  const { dataDirectory, cacheDirectory } = storage.fileSystem;
  let sqlConnection: SqlConnection;

  return {
    ...storage.fileSystem,
    ...storage.archiver,
    ...storage.imageResizer,
    printHtml,
    getDirectories: async () => ({ dataDirectory, cacheDirectory }),
    prepareStorage: storage.prepareStorage,
    async openSqlConnection() {
      sqlConnection = await storage.openSqlConnection();
    },
    async executeSql(sql, parameters) {
      if (FILE_ACCESS_STATEMENT.test(sql)) {
        throw new Error(`Statement is not permitted: sql=${sql}`);
      }
      return sqlConnection.execute(sql, parameters);
    },
  };
}
