import { screen } from '@testing-library/react-native';
import { buildDefectUpdate } from '../builders';
import { createJpeg } from '../files';
import {
  enterText,
  findControl,
  pickValue,
  pressControls,
  relaunchApp,
  renderApp,
  waitUntilAbsent,
} from '../renderApp';
import { buildCraftWithDefect } from '../scenarios';
import { listRows } from '../testServices';

async function openDefect(records = buildCraftWithDefect({ reportedAt: '2027-03-01' })) {
  const services = await renderApp(records);
  await pressControls('LB1', 'Release cable stiff');
  return services;
}

async function startUpdate() {
  await pressControls('Add update');
  await enterText('Update', 'Jumper fitted');
}

async function saveUpdate() {
  await pressControls('Save');
  await screen.findByText('Update added');
}

async function takePhoto(services) {
  services.photoPicker.queueResult([await createJpeg()]);
  await pressControls('Camera');
  await findControl('Remove photo');
}

it('shows a saved update with its date, name and kind', async () => {
  await openDefect();
  await startUpdate();

  await pressControls('Temporary repair');
  await enterText('Name', 'Bosun');
  await saveUpdate();

  expect(await screen.findByText('10 Mar · Bosun · Temporary repair')).toBeOnTheScreen();
});

it('shows the latest update on the card', async () => {
  await openDefect();
  await startUpdate();
  await saveUpdate();

  await pressControls('Back');

  expect(await findControl('Release cable stiff')).toHaveTextContent(/Jumper fitted/);
});

it('remembers the name', async () => {
  await openDefect();
  await startUpdate();
  await enterText('Name', 'Bosun');
  await saveUpdate();

  await pressControls('Add update');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Bosun');
});

it('refuses an empty update', async () => {
  await openDefect();

  await pressControls('Add update');
  await screen.findByLabelText('Update');
  await pressControls('Save');

  expect(await screen.findByText('Write what has happened, or add a photo')).toBeOnTheScreen();
});

it('refuses a date before the reported date', async () => {
  await openDefect();
  await startUpdate();

  await pickValue('Date', '2027-02-28');
  await pressControls('Save');

  expect(await screen.findByText('Choose 1 Mar 2027 or a later day')).toBeOnTheScreen();
});

it('keeps both the photo of an update and the unsaved input of the form', async () => {
  const services = await openDefect();
  await enterText('Notes', 'Seized');
  await startUpdate();
  await takePhoto(services);
  await saveUpdate();
  await findControl('Photo 1');

  await pressControls('Save');

  await screen.findByText('Defect saved');
  expect(await listRows(services, 'defects')).toMatchObject([{ notes: 'Seized' }]);
  expect(await listRows(services, 'photos')).toHaveLength(1);
});

it('does not count the photo of an update as an unsaved change', async () => {
  const services = await openDefect();
  await startUpdate();
  await takePhoto(services);
  await saveUpdate();
  await findControl('Photo 1');

  await pressControls('Back');

  expect(await findControl('Add defect')).toBeOnTheScreen();
});

it('restores an unsaved update with its photo after a restart', async () => {
  const services = await openDefect();
  await startUpdate();
  await takePhoto(services);
  await relaunchApp(services);

  await pressControls('Continue');
  await saveUpdate();

  const [photo] = await listRows(services, 'photos');
  expect(await listRows(services, 'defectUpdates')).toMatchObject([
    { text: 'Jumper fitted', photoId: photo.id },
  ]);
});

it('voids a removed update', async () => {
  const records = buildCraftWithDefect();
  const update = buildDefectUpdate({ defectId: records.defects[0].id, text: 'Wrong boat' });
  const services = await openDefect({ ...records, defectUpdates: [update] });

  await pressControls('Remove update of 10 Mar 2027', 'Remove');

  await waitUntilAbsent('Wrong boat');
  expect(await listRows(services, 'defectUpdates')).toMatchObject([{ isVoided: true }]);
});
