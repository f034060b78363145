import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { buildChecklistDoc } from '../builders';
import { findControl, launchApp, pressControls, relaunchApp } from '../renderApp';
import { captureLoggedErrors, createTestPlatform, createTestServices } from '../testServices';

it('shows the disclaimer only until it is accepted', async () => {
  const platform = createTestPlatform();
  await launchApp(platform);
  await pressControls('I understand');

  await relaunchApp(platform);

  expect(await screen.findByText('Add your first lifeboat or FRC')).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer version', async () => {
  const services = await createTestServices();
  await sql`PRAGMA user_version = 99`.execute(services.database);

  await launchApp(services);

  expect(await screen.findByText('Update Davit')).toBeOnTheScreen();
});

it('starts on Retry after a startup failure', async () => {
  const platform = createTestPlatform();
  captureLoggedErrors(platform);
  jest.spyOn(platform, 'openSqlConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp(platform);

  await pressControls('Retry');

  expect(await findControl('I understand')).toBeOnTheScreen();
});

it('returns to Home on Retry after a screen fails to render', async () => {
  const services = await createTestServices({ checklistDocs: [buildChecklistDoc()] });
  jest.spyOn(console, 'error').mockImplementation();
  services.PdfView = () => {
    throw new Error('Native view is not registered');
  };
  await launchApp(services);

  await pressControls('Menu', 'Checklists', 'Weekly checks', 'Retry');

  expect(await findControl('Add craft')).toBeOnTheScreen();
});
