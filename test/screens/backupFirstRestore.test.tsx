import { screen, waitFor } from '@testing-library/react-native';
import { buildArchive } from '../backup/archives';
import { listTemporaryFiles, queueArchive } from '../backup/devices';
import { buildChecklistDoc, buildCraft } from '../builders';
import { findControl, pressControls, renderApp } from '../renderApp';
import { listRows } from '../testServices';

const craft = buildCraft({ name: 'LB7', createdAt: '2026-01-01T08:00:00.000Z' });

async function pickFromHome(archive, records) {
  const services = await renderApp(records);
  queueArchive(services, archive);
  await pressControls('I have a backup file');
  return services;
}

it('restores the picked file and returns to Home', async () => {
  await pickFromHome(buildArchive({ craft: [craft] }));

  expect(await findControl(/^LB7/)).toBeOnTheScreen();
});

it('does not prompt for an export of the restored records', async () => {
  await pickFromHome(buildArchive({ craft: [craft] }));

  await findControl(/^LB7/);
  expect(screen.queryByText('Time for a backup')).toBeNull();
});

it('deletes the staged files', async () => {
  const services = await pickFromHome(buildArchive({ craft: [craft] }));

  await findControl(/^LB7/);
  await waitFor(() => expect(listTemporaryFiles(services)).toEqual([]));
});

it('keeps a checklist that the device already has', async () => {
  const incomingChecklist = buildChecklistDoc({ displayName: 'Monthly' });
  const archive = buildArchive(
    { craft: [craft], checklistDocs: [incomingChecklist] },
    { [`checklists/${incomingChecklist.fileName}`]: '%PDF' },
  );

  const services = await pickFromHome(archive, { checklistDocs: [buildChecklistDoc()] });

  await findControl(/^LB7/);
  expect(await listRows(services, 'checklistDocs')).toHaveLength(2);
});

it('restores a partial backup after its warning, without the typed confirmation', async () => {
  await pickFromHome(buildArchive({ craft: [craft], isPartial: true }));
  await screen.findByText('This backup holds only some craft');

  await pressControls('Restore');

  expect(await findControl(/^LB7/)).toBeOnTheScreen();
});

it('explains an invalid file', async () => {
  await pickFromHome(Buffer.from('text'));

  expect(await screen.findByText('Backup file not valid')).toBeOnTheScreen();
});
