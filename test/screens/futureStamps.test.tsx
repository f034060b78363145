import { screen } from '@testing-library/react-native';
import { updateBackupState } from '../../src/database/backup/backupStateRepository';
import { buildCraft } from '../builders';
import { changeAppState, launchApp, pressControls, waitUntilAbsent } from '../renderApp';
import { createTestServices, listRows, NOW } from '../testServices';

const FUTURE = '2037-03-10T12:00:00.000Z';
const QUESTION = 'Is today 10 Mar 2027?';

const craft = buildCraft({ updatedAt: FUTURE, fieldUpdatedAt: { name: FUTURE } });

async function launchAndCheck(services) {
  await launchApp(services);
  await services.runDeferredTasks();
  return services;
}

it('brings the stamps back to the present on yes', async () => {
  const services = await launchAndCheck(await createTestServices({ craft: [craft] }));

  await pressControls('Yes, correct them');
  await waitUntilAbsent(QUESTION);

  expect(await listRows(services, 'craft')).toEqual([
    { ...craft, updatedAt: NOW, fieldUpdatedAt: { name: NOW } },
  ]);
});

it('keeps the stamps and asks for the right date on no', async () => {
  const services = await launchAndCheck(await createTestServices({ craft: [craft] }));

  await pressControls('No');

  expect(screen.getByText('Set the date on this phone')).toBeOnTheScreen();
  expect(await listRows(services, 'craft')).toEqual([craft]);
});

it('asks about a field stamp that is later than the updatedAt of its row', async () => {
  await launchAndCheck(await createTestServices({ craft: [{ ...craft, updatedAt: NOW }] }));

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

it('does not date an export under the wrong clock to today', async () => {
  const services = await createTestServices();
  await updateBackupState(services.database, { lastFullExportAt: FUTURE });
  await launchAndCheck(services);

  await pressControls('Yes, correct them');
  await waitUntilAbsent(QUESTION);

  expect(await listRows(services, 'backupState')).toMatchObject([{ lastFullExportAt: null }]);
});

it('asks when the clock is set back while the app runs', async () => {
  const services = await launchAndCheck(await createTestServices({ craft: [craft], now: FUTURE }));

  services.clock.now = NOW;
  await changeAppState('active');
  await services.runDeferredTasks();

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});
