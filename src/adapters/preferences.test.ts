import { preferences } from './preferences';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('returns a stored value', async () => {
  await preferences.setItem('appearance', 'DARK');

  expect(await preferences.getItem('appearance')).toBe('DARK');
});
