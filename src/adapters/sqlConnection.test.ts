import { setImmediate } from 'node:timers/promises';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { createSqlConnections } from './sqlConnection';

jest.mock('react-native-nitro-sqlite', () => ({
  open: jest.fn(),
  NitroSQLite: { native: { close: jest.fn() } },
}));

const executeAsync = jest.fn();
const close = jest.fn();
let openSqlConnection;
let closeSqlConnection;

function failNextOpen(message) {
  open.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  open.mockReturnValue({ executeAsync, close });
  ({ openSqlConnection, closeSqlConnection } = createSqlConnections());
});

it('opens the database inside the data directory', async () => {
  await openSqlConnection();

  expect(open).toHaveBeenCalledWith({ name: 'davit.sqlite', location: 'davit' });
});

it('returns the rows of a statement', async () => {
  executeAsync.mockResolvedValue({ rows: { _array: [{ name: 'LB1' }] } });
  const connection = await openSqlConnection();

  expect(await connection.execute('SELECT name FROM craft', [])).toEqual([{ name: 'LB1' }]);
});

it('reuses the native connection when startup repeats', async () => {
  await openSqlConnection();
  await openSqlConnection();

  expect(open).toHaveBeenCalledTimes(1);
});

it('closes the connection that a JavaScript reload left open', async () => {
  failNextOpen('Database davit.sqlite is already open.');

  await openSqlConnection();

  expect(NitroSQLite.native.close).toHaveBeenCalledWith('davit.sqlite');
});

it('rejects for any other failure to open', async () => {
  failNextOpen('unable to open database file');

  await expect(openSqlConnection()).rejects.toThrow('unable to open database file');
});

it('closes a connection only after its running statement', async () => {
  const events = [];
  executeAsync.mockImplementation(async () => {
    await setImmediate();
    events.push('executed');
    return { rows: { _array: [] } };
  });
  close.mockImplementation(() => events.push('closed'));
  const connection = await openSqlConnection();

  await Promise.all([connection.execute('SELECT 1', []), closeSqlConnection()]);

  expect(events).toEqual(['executed', 'closed']);
});

it('rejects a statement on a closed connection after its file name is open again', async () => {
  const connection = await openSqlConnection();
  await closeSqlConnection();
  await openSqlConnection();

  await expect(connection.execute('DELETE FROM craft', [])).rejects.toThrow('closed');
});
