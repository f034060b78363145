import writeXlsxFile, { type Sheet } from 'write-excel-file/universal-single-thread';
import type { PreviewApp } from '../playwright/PreviewApp';
import { scene, scrollScreen } from './scene';

const INVENTORY_LINES = [
  'LSA inventory;;;;',
  'No.;Boat;Description;Qty on board;Exp. date',
  '1;LB1;Hand flares;5;03/04/2028',
  '2;LB1;Bailer;1;',
  '3;LB1;Fresh water;90;01/06/2029',
  '4;lb 2;Whistle;a few;',
  '5;LB3;Hand flares;6;31/02/2028',
  '6;LB3;Emergency blanket;4;',
];
const INVALID_LINES = ['7;LB3;;2;', '8;LB3;Smoke signals;2.5;', '9;LB3;Compass;1;see tag'];

async function openBackup(app: PreviewApp): Promise<void> {
  await app.openHome();
  await app.pressControls('Menu', 'Backup');
}

function importFile(app: PreviewApp, name: string, buffer: Buffer): Promise<void> {
  return app.chooseFiles(/^Import spreadsheet/, {
    name,
    mimeType: 'application/octet-stream',
    buffer,
  });
}

scene('spreadsheet import @main @large-text', async ({ app, page, captureScreen }) => {
  await openBackup(app);
  await importFile(app, 'LSA inventory.csv', Buffer.from(INVENTORY_LINES.join('\n')));
  await app.getControl('Review').waitFor();
  await captureScreen('spreadsheet-mapping');
  await app.pressControls(/^Quantity:/);
  await captureScreen('spreadsheet-column-choice');
  await app.pressControls('Cancel', '3 April', 'Review');
  await app.getControl('Apply import').waitFor();
  await captureScreen('spreadsheet-review');
  await scrollScreen(page, 0, 2000);
  await captureScreen('spreadsheet-review-end');
});

scene('spreadsheet states', async ({ app, captureScreen }) => {
  await openBackup(app);
  await importFile(
    app,
    'Davit.xlsx',
    await app.readSharedFile('Export spreadsheet For the office, or as a template'),
  );
  await app.getControl('Review').waitFor();
  await captureScreen('spreadsheet-workbook');
  await app.pressControls('Review');
  await app.waitForText('Nothing new in this file');
  await captureScreen('spreadsheet-nothing-new');
  await app.pressControls('Done');

  await importFile(
    app,
    'Stock.csv',
    Buffer.from([...INVENTORY_LINES, ...INVALID_LINES].join('\n')),
  );
  await app.pressControls(/^Show all/);
  await captureScreen('spreadsheet-problems');
  await app.pressControls('Done', 'Back');

  await importFile(app, 'Stock.csv', Buffer.from('Båt;Utstyr\nLB1;Årer'));
  await captureScreen('spreadsheet-unknown-headers');
  await app.pressControls('Back');

  await importFile(app, 'Stock.xls', Buffer.from('d0cf11e0', 'hex'));
  await captureScreen('spreadsheet-invalid');
});

scene('spreadsheet with swapped dates', async ({ app, captureScreen }) => {
  const workbook = writeXlsxFile([
    ['Boat', 'Item', 'Expiry'],
    ['LB1', 'Hand flares', { value: new Date('2028-03-04'), format: 'mm/dd/yyyy' }],
    ['LB1', 'Fresh water', '25/04/2028'],
  ]);
  await openBackup(app);
  await importFile(app, 'Stock.xlsx', Buffer.from(await workbook.toArrayBuffer()));
  await app.waitForText('The file says 4 March. Which date was meant?');
  await captureScreen('spreadsheet-swapped-dates');
});

scene('spreadsheet with a sheet for each year @large-text', async ({ app, captureScreen }) => {
  const buildSheet = (sheet: string, quantity: number): Sheet<Blob> => ({
    sheet,
    data: [
      ['Boat', 'Item', 'Qty'],
      ['LB1', 'PYROTECHNICS'],
      ['LB1', 'Hand flares', quantity],
      ['LB1', 'Smoke signals', 2],
      ['Checked by 3/O'],
    ],
  });
  const workbook = writeXlsxFile([buildSheet('2026', 4), buildSheet('2027', 5)]);
  await openBackup(app);
  await importFile(app, 'Stock.xlsx', Buffer.from(await workbook.toArrayBuffer()));
  await app.waitForText('Which gear list is up to date?');
  await captureScreen('spreadsheet-years');
  await app.pressControls(/^2027$/, 'Review');
  await app.getControl('Apply import').waitFor();
  await captureScreen('spreadsheet-skipped-rows');
});
