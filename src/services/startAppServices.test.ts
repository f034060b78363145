import { existsSync } from 'node:fs';
import {
  captureLoggedErrors,
  createTestPlatform,
  createTestServices,
} from '../../test/testServices';
import { getSettings } from '../database/settingsRepository';
import { startAppServices } from './startAppServices';
import { createTemporaryDirectory } from './storage/directories';

it('copies deviceId from encrypted storage to the settings', async () => {
  const platform = createTestPlatform();
  await platform.encryptedStorage.setItem('deviceId', 'stored-id');

  const { database } = await startAppServices(platform);

  expect((await getSettings(database)).deviceId).toBe('stored-id');
});

it('keeps deviceId when encrypted storage is unreadable', async () => {
  const services = await createTestServices();
  const { deviceId } = await getSettings(services.database);
  captureLoggedErrors(services);
  jest.spyOn(services.encryptedStorage, 'getItem').mockRejectedValue(new Error('Keystore failure'));

  const { database } = await startAppServices(services);

  expect((await getSettings(database)).deviceId).toBe(deviceId);
});

it('deletes the temporary directories of the previous launch', async () => {
  const services = await createTestServices();
  const directory = await createTemporaryDirectory(services.fileSystem);

  await startAppServices(services);

  expect(existsSync(directory)).toBe(false);
});
