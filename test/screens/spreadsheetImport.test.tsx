import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCraft } from '../builders';
import { enterText, findControl, pressControls, renderApp } from '../renderApp';
import { buildWorkbook } from '../spreadsheets/imports';
import { listRows } from '../testServices';

const GEAR_CSV = 'Boat,Description,Qty,Exp. date\nLB1,Hand flares,6,2029-03-31\nLB2,Bailer,1,\n';
const AMBIGUOUS_CSV = 'Boat,Item,Expiry\nLB1,Hand flares,03/04/2028\n';

async function openFile(content, records) {
  const services = await renderApp(records);
  services.documentPicker.queueResult({ name: 'gear.csv', content });
  await pressControls('Menu', 'Backup', 'Import spreadsheet');
  return services;
}

async function applyImport() {
  await pressControls('Apply import');
  await screen.findByText('Spreadsheet imported');
}

it.each(['Gear · 2 rows · 2 craft', 'Description', 'Hand flares, Bailer'])(
  'shows "%s" for a file',
  async text => {
    await openFile(GEAR_CSV);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

it('shows no skipped heading among the samples of a column', async () => {
  await openFile('Boat,Item,Qty\nLB1,PYROTECHNICS,\nLB1,Hand flares,6\nLB1,Rockets,4\n');

  expect(await screen.findByText('Hand flares, Rockets')).toBeOnTheScreen();
});

it('offers Undo on the Backup screen after an import', async () => {
  await openFile(GEAR_CSV);

  await pressControls('Review');
  await applyImport();

  expect(await findControl('Undo')).toBeOnTheScreen();
});

it('gives new craft the vessel name typed in the review', async () => {
  const services = await openFile(GEAR_CSV);
  await pressControls('Review');

  await enterText('Vessel name', 'Aurora');
  await applyImport();

  expect(await listRows(services, 'craft')).toMatchObject([
    { vesselName: 'Aurora' },
    { vesselName: 'Aurora' },
  ]);
});

it('puts odd-numbered lifeboats on the chosen side', async () => {
  const services = await openFile(AMBIGUOUS_CSV);

  await pressControls('3 April', 'Review', 'Port');
  await applyImport();

  expect(await listRows(services, 'craft')).toMatchObject([{ side: 'PORT' }]);
});

it('disables Review until an ambiguous date is answered', async () => {
  await openFile(AMBIGUOUS_CSV);

  await screen.findByText('Which date is 03/04/2028?');

  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});

it('reads the dates in the chosen order', async () => {
  const services = await openFile(AMBIGUOUS_CSV);

  await pressControls('4 March', 'Review');
  await applyImport();

  expect(await listRows(services, 'gearEntries')).toMatchObject([{ expiresAt: '2028-03-04' }]);
});

it('imports a list with unknown headers after the user maps it', async () => {
  const services = await openFile('Båt;Utstyr\nLB1;Årer\n');

  await pressControls('Gear', 'Craft: Choose a column', 'Båt');
  await pressControls('Item: Choose a column', 'Utstyr', 'Review');
  await applyImport();

  expect(await listRows(services, 'gearItems')).toMatchObject([{ name: 'Årer' }]);
});

it('matches a name to a stored craft', async () => {
  const craft = buildCraft({ name: 'LB1' });
  const services = await openFile('Boat,Item\nForward boat,Bailer\n', { craft: [craft] });

  await pressControls('Review', /^Forward boat/, 'LB1');
  await applyImport();

  expect(await listRows(services, 'gearEntries')).toMatchObject([{ craftId: craft.id }]);
});

it('names the row, column and cause of a row that cannot be read', async () => {
  await openFile(`${GEAR_CSV}LB2,Whistle,a few,\n`);

  expect(await screen.findByText('Row 4, Qty: “a few” is not a number.')).toBeOnTheScreen();
});

it('names the sheet of a row in a workbook', async () => {
  await openFile(
    await buildWorkbook([
      ['Boat', 'Item', 'Qty'],
      ['LB1', 'Oars', 'some'],
    ]),
  );

  expect(await screen.findByText(/^Sheet1, row 2, Qty/)).toBeOnTheScreen();
});

it('lists a heading apart from the rows that cannot be read', async () => {
  await openFile(`${GEAR_CSV},SURVIVAL,,\nLB2,Whistle,a few,\n`);

  expect(await screen.findByText('1 row is skipped')).toBeOnTheScreen();
});

describe('sheets that disagree', () => {
  function buildYears() {
    return buildWorkbook([
      {
        sheet: '2026',
        data: [
          ['Boat', 'Item', 'Qty'],
          ['LB1', 'Oars', 4],
        ],
      },
      {
        sheet: '2027',
        data: [
          ['Boat', 'Item', 'Qty'],
          ['LB1', 'Oars', 6],
        ],
      },
    ]);
  }

  it('disables Review until the current sheet is chosen', async () => {
    await openFile(await buildYears());

    await screen.findByText('Which gear list is up to date?');

    expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
  });

  it('imports the values of the chosen sheet', async () => {
    const services = await openFile(await buildYears());

    fireEvent.press(await screen.findByRole('radio', { name: '2027' }));
    await pressControls('Review');
    await applyImport();

    expect(await listRows(services, 'gearEntries')).toMatchObject([{ quantity: 6 }]);
  });
});

it('fills an empty Home in three taps', async () => {
  const services = await renderApp();
  services.documentPicker.queueResult({ name: 'gear.csv', content: GEAR_CSV });

  await pressControls('Import spreadsheet', 'Review');
  await applyImport();

  expect(await findControl(/^LB2/)).toBeOnTheScreen();
});

it('reads a file without a name that another app opened', async () => {
  const services = await renderApp();

  await act(() => services.incomingFiles.openFile({ name: '', content: GEAR_CSV }));

  expect(await screen.findByText('Gear · 2 rows · 2 craft')).toBeOnTheScreen();
});

it('lists every row that cannot be read', async () => {
  await openFile(GEAR_CSV + 'LB2,Whistle,?,\n'.repeat(4));

  await pressControls('Show all 4');

  expect(await screen.findByText(/^Row 7/)).toBeOnTheScreen();
});

it('says that a file holds nothing new', async () => {
  await openFile('Craft,Type\nLB1,Lifeboat\n', { craft: [buildCraft({ name: 'LB1' })] });

  await pressControls('Review');

  expect(await screen.findByText('Nothing new in this file')).toBeOnTheScreen();
});

it('names the limit of a file that is too large', async () => {
  await openFile(Buffer.alloc(6 * 1024 * 1024));

  expect(await screen.findByText(/over the limit of 5 MB/)).toBeOnTheScreen();
});

it('opens another file after a refusal', async () => {
  const services = await openFile('');
  services.documentPicker.queueResult({ name: 'other.csv', content: GEAR_CSV });

  await pressControls('Choose another file');

  expect(await screen.findByText('other.csv')).toBeOnTheScreen();
});

it('returns to Backup when the picker is cancelled', async () => {
  await renderApp();

  await pressControls('Menu', 'Backup', 'Import spreadsheet');

  expect(await findControl('Export spreadsheet')).toBeOnTheScreen();
});
