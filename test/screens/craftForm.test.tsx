import { screen } from '@testing-library/react-native';
import { buildCraft } from '../builders';
import { enterText, findControl, pressControls, renderApp } from '../renderApp';
import { listRows } from '../testServices';

describe('new craft', () => {
  it('saves the entered values', async () => {
    const services = await renderApp();

    await pressControls('Add craft', 'FRC', 'Aft');
    await enterText('Name', '  FRC   1 ');
    await enterText('Vessel name', 'MV Aurora');
    await enterText('Inspection interval (days)', '14');
    await pressControls('Save');

    await screen.findByText('FRC 1 saved');
    expect(await listRows(services, 'craft')).toMatchObject([
      {
        name: 'FRC 1',
        type: 'FRC',
        side: 'AFT',
        vesselName: 'MV Aurora',
        inspectionIntervalDays: 14,
      },
    ]);
  });

  it('requires a name', async () => {
    await renderApp();

    await pressControls('Add craft', 'Save');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  it.each(['0', '367', '1.5', ''])('refuses the interval "%s"', async interval => {
    await renderApp();

    await pressControls('Add craft');
    await enterText('Inspection interval (days)', interval);
    await pressControls('Save');

    expect(await screen.findByText(/whole number from 1 to 366/)).toBeOnTheScreen();
  });

  it('refuses a second craft with the same vessel, name, side and type', async () => {
    await renderApp({ craft: [buildCraft({ name: 'Båt 1' })] });

    await pressControls('Add craft');
    await enterText('Name', 'BÅT 1');
    await pressControls('Save');

    expect(await screen.findByText(/already has a craft with this name/)).toBeOnTheScreen();
  });

  it('starts with the default vessel', async () => {
    await renderApp({ settings: { defaultVessel: 'MV Borealis' } });

    await pressControls('Add craft');

    expect(await screen.findByLabelText('Vessel name')).toHaveDisplayValue('MV Borealis');
  });

  it('gives an FRC the monthly launch default', async () => {
    const services = await renderApp();

    await pressControls('Add craft', 'Launch', 'FRC');
    await enterText('Name', 'FRC 1');
    await pressControls('Save');

    await screen.findByText('FRC 1 saved');
    expect(await listRows(services, 'inspectionSchedules')).toMatchObject([
      { kind: 'LAUNCH', intervalMonths: 1, isEnabled: true },
    ]);
  });
});

describe('leaving with unsaved changes', () => {
  it('keeps the input when the user keeps editing', async () => {
    await renderApp();
    await pressControls('Add craft');
    await enterText('Name', 'LB1');

    await pressControls('Back', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('LB1');
  });

  it('returns to Home when the user discards', async () => {
    await renderApp();
    await pressControls('Add craft');
    await enterText('Name', 'LB1');

    await pressControls('Back', 'Discard');

    expect(await findControl('Add craft')).toBeOnTheScreen();
  });
});
