import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { getStorageDirectory } from '../../src/services/storage/directories';
import { buildChecklistDoc } from '../builders';
import { createPdf } from '../files';
import { enterText, findControl, pressControls, renderApp } from '../renderApp';

async function importFile(file, records) {
  const services = await renderApp(records);
  services.documentPicker.queueResult(file);
  await pressControls('Menu', 'Checklists', 'Import');
  return services;
}

it('imports and opens a file whose name has accents, "%" and "#"', async () => {
  await importFile({ name: 'Månedlig 100% #1.PDF', content: await createPdf() });

  await pressControls('Månedlig 100% #1');

  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

it('numbers an import whose name is in use', async () => {
  await importFile(
    { name: 'WEEKLY CHECKS.pdf', content: await createPdf() },
    { checklistDocs: [buildChecklistDoc()] },
  );

  expect(await findControl('WEEKLY CHECKS (2)')).toBeOnTheScreen();
});

it('returns to the list when the picker is cancelled', async () => {
  await importFile(undefined);

  expect(await screen.findByText('Import your company checklists')).toBeOnTheScreen();
});

it('refuses a text file with a PDF name and keeps no copy', async () => {
  const services = await importFile({ name: 'notes.pdf', content: 'plain text' });

  await screen.findByText('Cannot open this PDF');
  expect([
    ...readdirSync(services.temporaryDirectory),
    ...readdirSync(getStorageDirectory(services.fileSystem, 'checklistDocs')),
  ]).toEqual([]);
});

it.each([
  [52_428_800, 'Manual imported'],
  [52_428_801, 'A checklist can be up to 50 MB.'],
])('answers a file of %i bytes with "%s"', async (sizeBytes, expectedMessage) => {
  await importFile({ name: 'Manual.pdf', content: Buffer.alloc(sizeBytes, '%PDF-') });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows an error when the viewer cannot open a damaged PDF', async () => {
  await importFile({ name: 'Damaged.pdf', content: '%PDF-1.7\n' });

  await pressControls('Damaged');

  expect(await screen.findByText('Cannot open this PDF')).toBeOnTheScreen();
});

it.each([
  ['ØVELSE', 'This name is already in use'],
  ['', 'Enter a name'],
  ['x'.repeat(81), 'Use at most 80 characters'],
])('refuses the new name "%s"', async (name, expectedMessage) => {
  await renderApp({
    checklistDocs: [buildChecklistDoc(), buildChecklistDoc({ displayName: 'øvelse' })],
  });
  await pressControls('Menu', 'Checklists', 'Actions for Weekly checks', 'Rename');

  await enterText('Name', name);
  await pressControls('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('deletes the file of a deleted checklist', async () => {
  const services = await renderApp({ checklistDocs: [buildChecklistDoc()] });

  await pressControls('Menu', 'Checklists', 'Actions for Weekly checks', 'Delete', 'Delete');

  await screen.findByText('Import your company checklists');
  expect(readdirSync(getStorageDirectory(services.fileSystem, 'checklistDocs'))).toEqual([]);
});
