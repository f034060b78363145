import { screen } from '@testing-library/react-native';
import { queueArchive, readDeviceState, readSharedArchive } from '../backup/devices';
import { buildFullRecords } from '../backup/vessel';
import { buildCraft, buildDepartment } from '../builders';
import { pressControls, relaunchApp, renderApp } from '../renderApp';
import { createTestServices, listRows } from '../testServices';

it('10. Merge: shows the craft of both devices and duplicates no department', async () => {
  const deviceA = await createTestServices({
    craft: [buildCraft({ name: 'LB Port', side: 'PORT' })],
    departments: [buildDepartment({ name: 'Hotel' })],
  });
  const deviceB = await renderApp({
    craft: [buildCraft({ name: 'LB Stbd', side: 'STBD' })],
    departments: [buildDepartment({ name: 'HOTEL' })],
  });
  await pressControls('Menu', 'Backup', 'Export');
  await screen.findByText(/up to date/);

  await relaunchApp(deviceA);
  queueArchive(deviceA, readSharedArchive(deviceB));
  await pressControls('Menu', 'Backup', 'Merge', 'Apply merge');
  await screen.findByText('Backup merged');
  await pressControls('Back');

  expect(await screen.findByText('LB Port')).toBeOnTheScreen();
  expect(await screen.findByText('LB Stbd')).toBeOnTheScreen();
  const departments = await listRows(deviceA, 'departments');
  expect(departments.map(({ name }) => name).sort()).toEqual(['Deck', 'Engine', 'Hotel', 'Safety']);
});

it('11. Bad backup: refuses a renamed text file and leaves the data unchanged', async () => {
  const services = await renderApp(buildFullRecords());
  const expectedState = await readDeviceState(services);
  queueArchive(services, 'Notes from the safety meeting', 'lbreport-MV-Aurora-20270310-1200.zip');

  await pressControls('Menu', 'Backup', 'Restore');

  expect(await screen.findByText('Backup file not valid')).toBeOnTheScreen();
  expect(await readDeviceState(services)).toEqual(expectedState);
});
