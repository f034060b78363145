import BetterSqlite from 'better-sqlite3';
import type { SqlConnection, SqlRow, SqlValue } from '../../src/types/platform';

export interface NodeSqlConnection extends SqlConnection {
  close(): void;
}

/** nitro-sqlite binds a whole number as an integer, whereas better-sqlite3 binds it as a float. */
function toBinding(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isInteger(value) ? BigInt(value) : value;
}

/** Behaves as nitro-sqlite does: foreign keys start off, and errors carry only a message. */
export function openNodeSqlConnection(databasePath: string): NodeSqlConnection {
  const database = new BetterSqlite(databasePath);
  database.pragma('foreign_keys = OFF');
  return {
    async execute(sql, parameters) {
      try {
        const statement = database.prepare<unknown[], SqlRow>(sql);
        const bindings = parameters.map(toBinding);
        if (statement.reader) {
          return statement.all(bindings);
        }
        statement.run(bindings);
        return [];
      } catch (error) {
        throw new Error((error as Error).message);
      }
    },
    close: () => database.close(),
  };
}
