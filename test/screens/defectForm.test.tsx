import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCraft, DEPARTMENT_IDS } from '../builders';
import { enterText, findControl, pickValue, pressControls, renderApp } from '../renderApp';
import { buildCraftList, buildCraftWithDefect } from '../scenarios';
import { limitDatabaseSize, listRows, NOW, removeDatabaseSizeLimit } from '../testServices';

async function startNewDefect(records = { craft: [buildCraft()] }) {
  const services = await renderApp(records);
  await pressControls('LB1', 'Add defect');
  await enterText('Title', 'Rudder stiff');
  return services;
}

async function saveAndListDefects(services) {
  await pressControls('Save');
  await findControl('Add defect');
  return listRows(services, 'defects');
}

describe('new defect', () => {
  it.each([
    ['Title', ' ', 'Enter a title'],
    ['Title', 'x'.repeat(121), 'Use at most 120 characters'],
    ['Notes', 'x'.repeat(4001), 'Use at most 4000 characters'],
  ])('refuses an invalid %s (case %#)', async (label, text, expectedMessage) => {
    await startNewDefect();

    await enterText(label, text);
    await pressControls('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ['Pacific/Pago_Pago', '2027-03-10T10:59:00.000Z', '2027-03-09'],
    ['Pacific/Kiritimati', '2027-03-10T10:00:00.000Z', '2027-03-11'],
  ])('is reported on the local date in %s', async (timeZone, now, expectedDate) => {
    const services = await startNewDefect({ craft: [buildCraft()], timeZone, now });

    expect(await saveAndListDefects(services)).toMatchObject([{ reportedAt: expectedDate }]);
  });

  it('can be reported on an earlier day', async () => {
    const services = await startNewDefect();

    await pickValue('Reported', '2027-02-20');

    expect(await saveAndListDefects(services)).toMatchObject([{ reportedAt: '2027-02-20' }]);
  });

  it('keeps the leading zeros of a work order number', async () => {
    const services = await startNewDefect();

    await enterText('AMOS work order', '0012345');

    expect(await saveAndListDefects(services)).toMatchObject([{ workOrderNo: '0012345' }]);
  });

  it('saves once on a double tap', async () => {
    const services = await startNewDefect();
    const saveButton = await findControl('Save');

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await findControl('Add defect');
    expect(await listRows(services, 'defects')).toHaveLength(1);
  });

  it('takes a suggested title', async () => {
    await startNewDefect(buildCraftWithDefect());

    await enterText('Title', 'cable');
    await pressControls('Release cable stiff');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Release cable stiff');
  });

  it('gives each other chosen craft its own defect', async () => {
    const craft = buildCraftList(3);
    const services = await startNewDefect({ craft });

    await pressControls('Also on other craft', 'LB3');

    expect(await saveAndListDefects(services)).toMatchObject([
      { craftId: craft[0].id },
      { craftId: craft[2].id },
    ]);
  });

  it('requires a craft when "Also on other craft" is on', async () => {
    await startNewDefect({ craft: buildCraftList(2) });

    await pressControls('Also on other craft', 'Save');

    expect(await screen.findByText('Choose at least one craft')).toBeOnTheScreen();
  });

  it('counts the craft when it is saved as completed on several', async () => {
    await startNewDefect({ craft: buildCraftList(4) });

    await pressControls('Also on other craft', 'Select all', 'Completed', 'Save');

    expect(await screen.findByText('Defect saved on 4 craft')).toBeOnTheScreen();
  });

  it('stores the Fix by date', async () => {
    const services = await startNewDefect();

    await pickValue('Fix by', '2027-04-01');

    expect(await saveAndListDefects(services)).toMatchObject([{ dueAt: '2027-04-01' }]);
  });
});

describe('full disk', () => {
  const longNotes = 'ø'.repeat(4000);

  async function failSave() {
    const services = await startNewDefect();
    await limitDatabaseSize(services);
    await enterText('Notes', longNotes);
    await pressControls('Save');
    await screen.findByText('Device storage full');
    return services;
  }

  it('stores nothing', async () => {
    const services = await failSave();

    expect(await listRows(services, 'defects')).toEqual([]);
  });

  it('saves the same input once space is free', async () => {
    const services = await failSave();

    await removeDatabaseSizeLimit(services);

    expect(await saveAndListDefects(services)).toMatchObject([{ notes: longNotes }]);
  });
});

describe('existing defect', () => {
  async function openDefect(defectFields) {
    const services = await renderApp(buildCraftWithDefect(defectFields));
    await pressControls('LB1', 'Release cable stiff');
    return services;
  }

  it('saves pending edits with Mark completed', async () => {
    const services = await openDefect();

    await enterText('Notes', 'Cable renewed');
    await pressControls('Mark completed');

    await screen.findByText('Defect completed');
    expect(await listRows(services, 'defects')).toMatchObject([
      { notes: 'Cable renewed', status: 'COMPLETED' },
    ]);
  });

  it('gives haptic feedback on completion', async () => {
    const services = await openDefect();

    await pressControls('Mark completed');

    await screen.findByText('Defect completed');
    expect(services.haptics.triggerFeedback).toHaveBeenCalledWith('success');
  });

  it('sets completedAt through the status control', async () => {
    const services = await openDefect();

    await pressControls('Completed');

    expect(await saveAndListDefects(services)).toMatchObject([{ completedAt: NOW }]);
  });

  it('clears the department when its chip is pressed again', async () => {
    const services = await openDefect({ departmentId: DEPARTMENT_IDS.Deck });

    await pressControls('Deck');

    expect(await saveAndListDefects(services)).toMatchObject([{ departmentId: null }]);
  });

  it('clears the Fix by date', async () => {
    const services = await openDefect({ dueAt: '2027-04-01' });

    await pressControls('Clear Fix by');

    expect(await saveAndListDefects(services)).toMatchObject([{ dueAt: null }]);
  });

  it('records the replaced version of the notes', async () => {
    const previousStamp = '2027-03-01T08:00:00.000Z';
    const services = await openDefect({ notes: 'Stiff', fieldUpdatedAt: { notes: previousStamp } });

    await enterText('Notes', 'Seized');

    expect(await saveAndListDefects(services)).toMatchObject([
      { notesAncestorStamps: [previousStamp] },
    ]);
  });

  it('is deleted after confirmation', async () => {
    await openDefect();

    await pressControls('Menu', 'Delete', 'Delete');

    expect(await screen.findByText('No active defects')).toBeOnTheScreen();
  });
});
