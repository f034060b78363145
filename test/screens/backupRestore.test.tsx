import { screen } from '@testing-library/react-native';
import { buildArchive } from '../backup/archives';
import { queueArchive, readDeviceState } from '../backup/devices';
import { buildFullRecords } from '../backup/vessel';
import { buildCraft, buildDefect } from '../builders';
import { enterText, findControl, pressControls, relaunchApp, renderApp } from '../renderApp';
import { listRows, NOW } from '../testServices';

const LOCAL_RECORDS = buildFullRecords();
const incomingCraft = buildCraft({ name: 'LB2' });

async function openReview(fields) {
  const services = await renderApp(LOCAL_RECORDS);
  queueArchive(services, buildArchive({ craft: [incomingCraft], ...fields }));
  await pressControls('Menu', 'Backup', 'Restore');
  await screen.findByText('What will be replaced');
  return services;
}

async function confirmRestore() {
  await enterText('Type RESTORE to confirm', 'RESTORE');
  await pressControls('Replace all data');
  await screen.findByText('Backup restored');
}

it('shows the local and the incoming record counts', async () => {
  await openReview();

  expect(screen.getByLabelText('Defects: 1 on this phone, 0 in the file')).toBeOnTheScreen();
});

it('names the craft that a partial backup would lose', async () => {
  await openReview({ isPartial: true });

  expect(screen.getByText(/You would lose LB1\. We recommend Merge/)).toBeOnTheScreen();
});

it.each(['', 'REST'])('refuses the confirmation "%s"', async confirmation => {
  const services = await openReview();

  await enterText('Type RESTORE to confirm', confirmation);
  await pressControls('Replace all data');

  expect(await screen.findByText('Type the word RESTORE to go ahead')).toBeOnTheScreen();
  expect(await listRows(services, 'craft')).toEqual(LOCAL_RECORDS.craft);
});

it('replaces the records after the typed confirmation', async () => {
  const services = await openReview();

  await confirmRestore();

  expect(await listRows(services, 'craft')).toEqual([incomingCraft]);
});

it('says how to get the older photos that a backup of recent files lacks', async () => {
  await openReview({ ...buildFullRecords(), filesSince: '2027-03-11T00:00:00.000Z' });

  expect(screen.getByText('1 older photo is still missing')).toBeOnTheScreen();
  expect(screen.getByText(/Ask for an export with All photos/)).toBeOnTheScreen();
});

describe('a backup with a future stamp', () => {
  const FUTURE_STAMP = '2037-03-10T12:00:00.000Z';
  const craft = [{ ...incomingCraft, updatedAt: FUTURE_STAMP }];

  it('is not restored until the date question is answered', async () => {
    await openReview({ craft });

    await enterText('Type RESTORE to confirm', 'RESTORE');
    await pressControls('Replace all data');

    expect(await screen.findByText('Say whether today’s date is right')).toBeOnTheScreen();
  });

  it.each([
    ['Yes, correct them', NOW],
    ['No', FUTURE_STAMP],
  ])('is restored after "%s" with the stamp %s', async (answer, updatedAt) => {
    const services = await openReview({ craft });

    await pressControls(answer);
    await confirmRestore();

    expect(await listRows(services, 'craft')).toMatchObject([{ updatedAt }]);
  });
});

it('merges the same file instead on request', async () => {
  const services = await openReview();

  await pressControls('Merge instead', 'Apply merge');

  await screen.findByText('Backup merged');
  expect(await listRows(services, 'craft')).toEqual([...LOCAL_RECORDS.craft, incomingCraft]);
});

it('can still be undone after a defect is saved without an edit', async () => {
  await openReview({ defects: [buildDefect({ craftId: incomingCraft.id, title: 'Hook seized' })] });
  await confirmRestore();

  await pressControls('Back', /^LB2/, /Hook seized/, 'Save');
  await findControl('Add defect');
  await pressControls('Back', 'Menu', 'Backup');

  expect(await findControl('Undo')).toBeOnTheScreen();
});

it('can be undone after a relaunch', async () => {
  const services = await openReview();
  const expectedState = await readDeviceState(services);
  await confirmRestore();
  await relaunchApp(services);

  await pressControls('Menu', 'Backup', 'Undo');

  await screen.findByText('Restore undone');
  expect(await readDeviceState(services)).toEqual(expectedState);
});
