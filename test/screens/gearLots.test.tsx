import { screen, waitFor } from '@testing-library/react-native';
import { listStockLots, toStoredStock } from '../../src/domain/gear/lots';
import { addDays } from '../../src/domain/time/dates';
import {
  changeAppState,
  enterText,
  findControl,
  pickValue,
  pressControls,
  renderApp,
} from '../renderApp';
import { getPrintedText } from '../reports';
import { buildCraftWithFlares } from '../scenarios';
import { listRows, TODAY } from '../testServices';

const OLD_LOT = { quantity: 2, expiresAt: '2027-02-28' };
const NEW_LOT = { quantity: 4, expiresAt: '2030-01-31' };

function renderLots(lots) {
  return renderApp(buildCraftWithFlares([toStoredStock(lots)]));
}

async function readEntry(services) {
  return (await listRows(services, 'gearEntries'))[0];
}

describe.each([
  [-1, '2 expired', 1],
  [0, '2 due today', 1],
  [30, '2 due in 30 days', 1],
  [31, 'OK', 0],
])('2 of 6 that expire in %i days', (dayCount, expectedStatus, expectedCount) => {
  const lots = [{ quantity: 2, expiresAt: addDays(TODAY, dayCount) }, NEW_LOT];

  it(`count as ${expectedCount} on the craft card`, async () => {
    await renderLots(lots);

    expect(await findControl('LB1')).toHaveTextContent(`${expectedCount}Gear expired or due`, {
      exact: false,
    });
  });

  it(`are "${expectedStatus}" in the matrix`, async () => {
    await renderLots(lots);

    await pressControls('Gear to check');

    expect(
      await findControl(new RegExp(`^Hand flares, LB1.*, ${expectedStatus}$`)),
    ).toBeOnTheScreen();
  });

  it('are all that the order list asks for', async () => {
    await renderLots(lots);

    await pressControls('Gear to check', 'Order list');

    expect(await screen.findByText('2 for LB1')).toBeOnTheScreen();
  });

  it(`are "${expectedStatus}" in the PDF`, async () => {
    const services = await renderLots(lots);

    await pressControls('LB1', 'Generate report', 'Create PDF');

    await findControl('Share');
    expect(getPrintedText(services)).toMatch(new RegExp(`Hand flares.*${expectedStatus}`));
  });
});

describe('reminders', () => {
  /** Starts before the reminder time, so that a reminder can fire today. */
  async function listReminders(lots) {
    const { reminderScheduler } = await renderApp({
      ...buildCraftWithFlares([toStoredStock(lots)]),
      now: `${TODAY}T06:00:00.000Z`,
    });
    await waitFor(() => expect(reminderScheduler.pendingReminders).not.toEqual([]));
    return reminderScheduler.pendingReminders.filter(({ body }) => body.includes('Hand flares'));
  }

  describe.each([
    [-1, '2027-03-10', 'Hand flares: expired on 9 Mar 2027'],
    [0, '2027-03-10', 'Hand flares: expiry today'],
    [30, '2027-03-10', 'Hand flares: expiry on 9 Apr 2027'],
    [31, '2027-03-11', 'Hand flares: expiry on 10 Apr 2027'],
  ])('of 2 of 6 that expire in %i days', (dayCount, expectedDate, expectedBody) => {
    const lots = [{ quantity: 2, expiresAt: addDays(TODAY, dayCount) }, NEW_LOT];

    it(`start on ${expectedDate} with "${expectedBody}"`, async () => {
      const [firstReminder] = await listReminders(lots);

      expect(firstReminder).toMatchObject({
        fireAt: `${expectedDate}T08:00:00.000Z`,
        body: expectedBody,
      });
    });

    it('include the warning of the later lot', async () => {
      expect(await listReminders(lots)).toContainEqual(
        expect.objectContaining({
          fireAt: '2030-01-01T08:00:00.000Z',
          body: 'Hand flares: expiry on 31 Jan 2030',
        }),
      );
    });
  });

  it('end for a lot that a count removes', async () => {
    const { reminderScheduler } = await renderLots([{ ...OLD_LOT, quantity: 1 }, NEW_LOT]);

    await pressControls('Gear to check', 'Count LB1', 'Decrease Hand flares', /^Expired 28 Feb/);

    await waitFor(() =>
      expect(
        reminderScheduler.pendingReminders.find(({ body }) => body.includes('Hand flares')),
      ).toMatchObject({ body: 'Hand flares: expiry on 31 Jan 2030' }),
    );
  });

  it('end for the only dated lot when a count removes it', async () => {
    const lots = [
      { ...OLD_LOT, quantity: 1 },
      { quantity: 5, expiresAt: null },
    ];
    const { reminderScheduler } = await renderLots(lots);
    const hasReminder = () =>
      reminderScheduler.pendingReminders.some(({ body }) => body.includes('Hand flares'));
    await waitFor(() => expect(hasReminder()).toBe(true));

    await pressControls('Gear to check', 'Count LB1', 'Decrease Hand flares', /^Expired 28 Feb/);

    await waitFor(() => expect(hasReminder()).toBe(false));
  });
});

it('orders nothing for an expired lot beside enough in-date stock', async () => {
  await renderLots([OLD_LOT, { ...NEW_LOT, quantity: 6 }]);

  await pressControls('Gear to check', 'Order list');

  expect(
    await screen.findByText('Every craft has enough stock that lasts this long.'),
  ).toBeOnTheScreen();
});

describe('entry form', () => {
  it('gives part of the stock another date', async () => {
    const services = await renderLots([OLD_LOT]);
    await pressControls('Gear to check', /^Hand flares, LB1/, 'Add another date');

    await enterText('Quantity 2', '4');
    await pickValue('Expiry date 2', NEW_LOT.expiresAt);
    await pressControls('Save');

    await screen.findByText('Hand flares saved');
    expect(await readEntry(services)).toMatchObject({ quantity: 6, lots: [OLD_LOT, NEW_LOT] });
  });

  it('refuses another date without a quantity', async () => {
    await renderLots([OLD_LOT]);
    await pressControls('Gear to check', /^Hand flares, LB1/, 'Add another date');

    await pickValue('Expiry date 2', NEW_LOT.expiresAt);
    await pressControls('Save');

    expect(await screen.findByText(/whole number from 0 to 9999/)).toBeOnTheScreen();
  });

  it('refuses lots that total more than 9999', async () => {
    await renderLots([OLD_LOT, NEW_LOT]);
    await pressControls('Gear to check', /^Hand flares, LB1/);

    await enterText('Quantity 2', '9999');
    await pressControls('Save');

    expect(await screen.findByText(/at most 9999/)).toBeOnTheScreen();
  });

  it.each([
    [[OLD_LOT, NEW_LOT], 'Hand flares, LB1: 4 of 6, expiry 31 Jan 2030, Short by 2'],
    [[OLD_LOT], 'Hand flares, LB1: 0 of 6, Short by 6'],
  ])('removes the expired stock of %j', async (lots, expectedName) => {
    await renderLots(lots);

    await pressControls('Gear to check', /^Hand flares, LB1/, 'Remove expired', 'Save');

    expect(await findControl(expectedName)).toBeOnTheScreen();
  });
});

describe('count', () => {
  async function openCount() {
    const services = await renderLots([OLD_LOT, NEW_LOT]);
    await pressControls('Gear to check', 'Count LB1');
    return services;
  }

  it('lowers the chosen lot', async () => {
    const services = await openCount();

    await pressControls('Decrease Hand flares', 'Expired 28 Feb 2027');

    expect(listStockLots(await readEntry(services))).toEqual([
      { ...OLD_LOT, quantity: 1 },
      NEW_LOT,
    ]);
  });

  it.each(['Record monthly inspection', 'Done', 'Hand flares'])(
    'asks for the lot of a typed count before "%s" leaves the screen',
    async controlName => {
      await openCount();
      await enterText('Hand flares', '4');

      await pressControls(controlName);

      expect(await screen.findByText('Which 2 are gone?')).toBeOnTheScreen();
    },
  );

  it('discards the count when no lot is chosen', async () => {
    await openCount();

    await pressControls('Decrease Hand flares', 'Cancel');

    expect(screen.getByLabelText('Hand flares')).toHaveDisplayValue('6');
  });

  it('keeps the expired lot when the app goes to the background before a lot is chosen', async () => {
    const services = await openCount();
    await pressControls('Decrease Hand flares');

    await changeAppState('background');

    await waitFor(async () =>
      expect(await readEntry(services)).toMatchObject({ quantity: 5, lots: [OLD_LOT, NEW_LOT] }),
    );
  });
});
