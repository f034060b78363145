import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { saveDraft } from '../../src/database/defects/draftRepository';
import { insertRows } from '../../src/database/records/records';
import { getStorageDirectory } from '../../src/services/storage/directories';
import { buildCraft } from '../builders';
import { createJpeg } from '../files';
import {
  changeAppState,
  enterText,
  findControl,
  launchApp,
  pressControls,
  relaunchApp,
  renderApp,
} from '../renderApp';
import { createReleasedPlatform } from '../releasedData';
import { buildCraftWithDefect } from '../scenarios';
import { listRows, NOW } from '../testServices';

function waitForDraft(services) {
  return waitFor(async () => expect(await listRows(services, 'defectDrafts')).toHaveLength(1));
}

async function interruptNewDefect() {
  const services = await renderApp({ craft: [buildCraft()] });
  services.photoPicker.queueResult([await createJpeg()]);
  await pressControls('LB1', 'Add defect');
  await enterText('Title', 'Rudder stiff');
  await pressControls('Camera');
  await findControl('Photo 1');
  await relaunchApp(services);
  return services;
}

async function editNotesWithoutSaving() {
  const services = await renderApp(buildCraftWithDefect());
  await pressControls('LB1', 'Release cable stiff');
  await enterText('Notes', 'Greased');
  await waitForDraft(services);
  return services;
}

it('restores the text after a restart', async () => {
  await interruptNewDefect();

  await pressControls('Continue');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Rudder stiff');
});

it('keeps the photo file through a restart', async () => {
  const services = await interruptNewDefect();

  await pressControls('Continue', 'Save');

  await screen.findByText('Defect saved');
  const [photo] = await listRows(services, 'photos');
  expect(readdirSync(getStorageDirectory(services.fileSystem, 'photos'))).toEqual([photo.fileName]);
});

it('is written before the camera opens', async () => {
  const services = await renderApp({ craft: [buildCraft()] });
  const draftsAtCapture = new Promise(resolve => {
    services.photoPicker.capturePhoto = async () => {
      resolve(await listRows(services, 'defectDrafts'));
      return [];
    };
  });
  await pressControls('LB1', 'Add defect');

  await enterText('Title', 'Rudder stiff');
  await pressControls('Camera');

  expect(await draftsAtCapture).toMatchObject([
    { contentJson: expect.stringContaining('Rudder stiff') },
  ]);
});

it('is deleted by Save', async () => {
  const services = await interruptNewDefect();

  await pressControls('Continue', 'Save');

  await screen.findByText('Defect saved');
  expect(await listRows(services, 'defectDrafts')).toEqual([]);
});

it('deletes its photo file when it is discarded', async () => {
  const services = await interruptNewDefect();

  await pressControls('Discard', 'Discard');

  await waitFor(() =>
    expect(readdirSync(getStorageDirectory(services.fileSystem, 'photos'))).toEqual([]),
  );
});

it('is deleted when the user leaves the form and discards', async () => {
  const services = await editNotesWithoutSaving();

  await pressControls('Back', 'Discard');

  await findControl('Add defect');
  expect(await listRows(services, 'defectDrafts')).toEqual([]);
});

it('keeps a field that changed after the draft was written', async () => {
  const services = await editNotesWithoutSaving();
  await services.database.updateTable('defects').set({ workOrderNo: 'WO-7' }).execute();
  await relaunchApp(services);

  await pressControls('Continue', 'Save');

  await screen.findByText('Defect saved');
  expect(await listRows(services, 'defects')).toMatchObject([
    { notes: 'Greased', workOrderNo: 'WO-7' },
  ]);
});

it('becomes a new defect on a chosen craft when its defect was deleted', async () => {
  const services = await editNotesWithoutSaving();
  await services.database.deleteFrom('defects').execute();
  await relaunchApp(services);

  await pressControls('Continue', 'LB1', 'Save');

  await screen.findByText('Defect saved');
  expect(await listRows(services, 'defects')).toMatchObject([
    { title: 'Release cable stiff', notes: 'Greased' },
  ]);
});

it('is continued when its defect is opened from the list', async () => {
  await relaunchApp(await editNotesWithoutSaving());

  await pressControls('LB1', 'Release cable stiff');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Greased');
});

it('is written while the user keeps typing', async () => {
  const services = await editNotesWithoutSaving();
  const notesInput = screen.getByLabelText('Notes');

  // Each attempt types one more character, so the input never pauses.
  await waitFor(async () => {
    fireEvent.changeText(notesInput, `${notesInput.props.value}!`);
    expect(await listRows(services, 'defectDrafts')).toMatchObject([
      { contentJson: expect.stringContaining('Greased!!') },
    ]);
  });
});

it('is written when the app goes to the background', async () => {
  const services = await editNotesWithoutSaving();
  await enterText('Notes', 'Greased and tested');

  await changeAppState('background');

  expect(await listRows(services, 'defectDrafts')).toMatchObject([
    { contentJson: expect.stringContaining('Greased and tested') },
  ]);
});

it('shows both texts when the notes changed after it was written', async () => {
  const services = await editNotesWithoutSaving();
  await services.database.updateTable('defects').set({ notes: 'Spare delayed' }).execute();
  await relaunchApp(services);

  await pressControls('Continue');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue(/Greased\s+Spare delayed/);
});

it('saves both texts when the released app wrote it and a merge has changed the notes', async () => {
  const records = buildCraftWithDefect({ notes: 'Spare delayed' });
  const [{ id, craftId, title, reportedAt }] = records.defects;
  const services = await renderApp(records);
  const changes = {
    fields: { notes: 'Greased' },
    addedPhotos: [],
    removedPhotoIds: [],
    editsByPhotoId: {},
  };
  await saveDraft(
    services.database,
    { id, craftId, defectId: id, title, reportedAt, changes },
    NOW,
  );

  await pressControls('LB1', 'Release cable stiff', 'Save');

  await screen.findByText('Defect saved');
  expect(await listRows(services, 'defects')).toMatchObject([
    { notes: 'Greased\n\nSpare delayed' },
  ]);
});

it('names its craft and vessel while another vessel is shown', async () => {
  const services = await editNotesWithoutSaving();
  await insertRows(services.database, 'craft', [
    buildCraft({ name: 'FRC', vesselName: 'MV Alba' }),
  ]);
  await relaunchApp(services);

  expect(await screen.findByText('LB1 · MV Aurora · Release cable stiff')).toBeOnTheScreen();
});

it('follows its craft to the id that a merge gave it', async () => {
  const services = await interruptNewDefect();
  const [craft] = await listRows(services, 'craft');
  await services.database
    .updateTable('craft')
    .set({ id: 'joined', aliasIds: [craft.id] })
    .execute();
  await relaunchApp(services);

  await pressControls('Continue', 'Save');

  await screen.findByText('Defect saved');
  expect(await listRows(services, 'defects')).toMatchObject([{ craftId: 'joined' }]);
});

it('opens when the released app wrote it', async () => {
  await launchApp(createReleasedPlatform());

  await pressControls('Continue');

  expect(await findControl('Photo 1')).toBeOnTheScreen();
});
