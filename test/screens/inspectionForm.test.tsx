import { screen, waitFor } from '@testing-library/react-native';
import { buildCraft, buildInspectionRecord } from '../builders';
import { enterText, findControl, pickValue, pressControls, renderApp } from '../renderApp';
import { buildCraftList, buildCraftWithInspection } from '../scenarios';
import { listRows, TODAY } from '../testServices';
import { buildInspectedCraft, getLastRoutineDate, saveInspection } from './inspectionSteps';

describe('Inspection done', () => {
  it('moves the next inspection one interval ahead', async () => {
    await renderApp(buildInspectedCraft('2027-03-01'));

    await pressControls('LB1', 'Inspection done', 'Save');

    expect(await screen.findByText('Inspection in 7 days')).toBeOnTheScreen();
  });

  it('reschedules the reminder', async () => {
    const { reminderScheduler } = await renderApp(buildInspectedCraft('2027-03-01'));

    await pressControls('LB1', 'Inspection done', 'Save');

    await waitFor(() =>
      expect(reminderScheduler.pendingReminders[0]).toMatchObject({
        fireAt: '2027-03-17T08:00:00.000Z',
        body: 'Weekly inspection is due today',
      }),
    );
  });

  it('keeps the launch due date after a routine inspection', async () => {
    await renderApp(buildInspectedCraft('2027-03-01'));

    await pressControls('Inspections due', 'Inspection done');
    await saveInspection();

    expect(await findControl('LB1 · Launch')).toHaveTextContent(/last 1 Mar1 Jun$/);
  });

  it('keeps the last inspection date for a back-dated record', async () => {
    const services = await renderApp(buildInspectedCraft('2027-03-01'));
    await pressControls('LB1', 'Inspection done');

    await pickValue('Date', '2027-02-01');
    await saveInspection();

    expect(await getLastRoutineDate(services)).toBe('2027-03-01');
  });

  it('refuses a future date', async () => {
    await renderApp({ craft: [buildCraft()] });
    await pressControls('LB1', 'Inspection done');

    await pickValue('Date', '2027-03-11');
    await pressControls('Save');

    expect(await screen.findByText('Choose today or an earlier day')).toBeOnTheScreen();
  });

  it('prefills the previous inspector name', async () => {
    await renderApp({ craft: [buildCraft()] });
    await pressControls('LB1', 'Inspection done');
    await enterText('Inspector', 'Bosun');

    await pressControls('Save', 'Inspection done');

    expect(await screen.findByLabelText('Inspector')).toHaveDisplayValue('Bosun');
  });

  it('records the 13 craft of one side in 4 taps from Home', async () => {
    const services = await renderApp({ craft: buildCraftList(26) });

    await pressControls('Inspections due', 'Inspection done', 'All port', 'Save');

    await screen.findByText('Recorded for 13 craft');
    expect(await listRows(services, 'inspectionRecords')).toHaveLength(13);
  });
});

describe('selection', () => {
  async function listCheckedNames() {
    const checkboxes = await screen.findAllByRole('checkbox', { checked: true });
    return checkboxes.map(checkbox => checkbox.props.accessibilityLabel);
  }

  it('starts with the due craft ticked', async () => {
    const craft = buildCraftList(2, { createdAt: '2027-02-01T08:00:00.000Z' });
    await renderApp({
      craft,
      inspectionRecords: [buildInspectionRecord({ craftId: craft[0].id, inspectedAt: TODAY })],
    });

    await pressControls('Inspections due', 'Inspection done');

    expect(await listCheckedNames()).toEqual(['Weekly', 'LB2']);
  });

  it('keeps the port side when All starboard follows All port', async () => {
    await renderApp({ craft: buildCraftList(3) });

    await pressControls('Inspections due', 'Inspection done', 'All port', 'All starboard');

    expect(await listCheckedNames()).toEqual(['Weekly', 'LB1', 'LB2', 'LB3']);
  });

  it('replaces the default kind with the first kind that the user chooses', async () => {
    await renderApp({ craft: [buildCraft()] });

    await pressControls('LB1', 'Inspection done', 'Annual');

    expect(await listCheckedNames()).toEqual(['Annual']);
  });

  it('adds the kinds that follow', async () => {
    await renderApp({ craft: [buildCraft()] });

    await pressControls('LB1', 'Inspection done', 'Monthly', 'Weekly');

    expect(await listCheckedNames()).toEqual(['Weekly', 'Monthly']);
  });

  it('calls the routine kind Routine at another interval than 7 days', async () => {
    await renderApp({ craft: [buildCraft({ inspectionIntervalDays: 14 })] });

    await pressControls('LB1', 'Inspection done');

    expect(await listCheckedNames()).toEqual(['Routine']);
  });
});

describe('a second entry for the same day', () => {
  it('corrects the record to Not done', async () => {
    const services = await renderApp(buildCraftWithInspection(TODAY));
    await pressControls('LB1', 'Inspection done', 'Not done');
    await enterText('Reason', 'Force 9');

    await pressControls('Save', 'Correct record');

    await screen.findByText('Logged as not done');
    expect(await getLastRoutineDate(services)).toBeNull();
  });

  it('writes nothing if the user declines', async () => {
    const services = await renderApp(buildCraftWithInspection(TODAY));
    await pressControls('LB1', 'Inspection done');
    await enterText('Notes', 'Again');

    await pressControls('Save', 'Cancel');

    expect(await listRows(services, 'inspectionRecords')).toMatchObject([{ notes: '' }]);
  });
});

describe('Not done', () => {
  it('requires a reason', async () => {
    await renderApp({ craft: [buildCraft()] });

    await pressControls('LB1', 'Inspection done', 'Not done', 'Save');

    expect(await screen.findByText('Say why it was not done')).toBeOnTheScreen();
  });

  it('keeps the last inspection date', async () => {
    const services = await renderApp(buildInspectedCraft('2027-03-01'));
    await pressControls('LB1', 'Inspection done', 'Not done');

    await enterText('Reason', 'Force 9');
    await saveInspection();

    expect(await getLastRoutineDate(services)).toBe('2027-03-01');
  });
});
