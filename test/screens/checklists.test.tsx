import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { useEffect } from 'react';
import { getStorageDirectory } from '../../src/services/storage/directories';
import { buildChecklistDoc } from '../builders';
import { waitForFileOperations } from '../fileOperations';
import { createPdf } from '../files';
import { enterText, findControl, launchApp, pressControls, renderApp } from '../renderApp';
import { createTestServices } from '../testServices';

function AcceptingPdfView({ onPageChange }) {
  useEffect(() => onPageChange(1, 1));
  return null;
}

async function importFile(file, records) {
  const services = await renderApp(records);
  services.documentPicker.queueResult(file);
  await pressControls('Menu', 'Checklists', 'Import');
  return services;
}

it('imports and opens a file whose name has accents, "%" and "#"', async () => {
  await importFile({ name: 'Månedlig 100% #1.PDF', content: await createPdf() });

  await pressControls('Done', 'Månedlig 100% #1');

  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

it('numbers an import whose name is in use', async () => {
  await importFile(
    { name: 'WEEKLY CHECKS.pdf', content: await createPdf() },
    { checklistDocs: [buildChecklistDoc()] },
  );

  await pressControls('Done');

  expect(await findControl('WEEKLY CHECKS (2)')).toBeOnTheScreen();
});

it('returns to the list when the picker is cancelled', async () => {
  await importFile(undefined);

  expect(await screen.findByText('Import your company checklists')).toBeOnTheScreen();
});

it.each([
  ['a text file', async () => 'plain text'],
  ['a cut-off PDF', async () => (await createPdf()).subarray(0, 9)],
])('refuses %s at once and keeps no copy', async (_description, createContent) => {
  const services = await importFile({ name: 'notes.pdf', content: await createContent() });
  await screen.findByText('Cannot open this PDF');

  await pressControls('Close');

  await waitForFileOperations();
  expect([
    ...readdirSync(services.temporaryDirectory),
    ...readdirSync(getStorageDirectory(services.fileSystem, 'checklistDocs')),
  ]).toEqual([]);
});

it.each([
  [52_428_800, 'Manual imported'],
  [52_428_801, 'A checklist can be up to 50 MB.'],
])('answers a file of %i bytes with "%s"', async (sizeBytes, expectedMessage) => {
  const services = await createTestServices();
  services.PdfView = AcceptingPdfView;
  services.documentPicker.queueResult({
    name: 'Manual.pdf',
    content: Buffer.alloc(sizeBytes, '%PDF-'),
  });
  await launchApp(services);

  await pressControls('Menu', 'Checklists', 'Import');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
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
