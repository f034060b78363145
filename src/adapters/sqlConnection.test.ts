import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { createSqlConnectionOpener } from './sqlConnection';

jest.mock('react-native-nitro-sqlite', () => ({
  open: jest.fn(),
  NitroSQLite: { native: { close: jest.fn() } },
}));

const executeAsync = jest.fn();
let openSqlConnection;

function failNextOpen(message) {
  open.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  open.mockReturnValue({ executeAsync });
  openSqlConnection = createSqlConnectionOpener();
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
