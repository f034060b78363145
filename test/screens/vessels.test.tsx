import { screen } from '@testing-library/react-native';
import { getSettings } from '../../src/database/settingsRepository';
import { buildCraft } from '../builders';
import { enterText, findControl, pressControls, renderApp } from '../renderApp';
import { buildCraftList } from '../scenarios';
import { listRows } from '../testServices';

async function listVesselNames(services) {
  return (await listRows(services, 'craft')).map(craft => craft.vesselName);
}

async function renameVessel(vesselName) {
  await pressControls('Menu', 'Rename vessel');
  await enterText('Vessel name', vesselName);
  await pressControls('Save');
}

describe('Rename vessel', () => {
  it('changes all its craft, and no others', async () => {
    const services = await renderApp({
      craft: [...buildCraftList(2), buildCraft({ vesselName: 'MV Borealis' })],
    });

    await renameVessel('MV Zenith');

    await findControl('MV Zenith');
    expect(await listVesselNames(services)).toEqual(['MV Zenith', 'MV Zenith', 'MV Borealis']);
  });

  it('changes the default vessel with it', async () => {
    const { database } = await renderApp({
      craft: buildCraftList(1),
      settings: { defaultVessel: 'MV Aurora' },
    });

    await renameVessel('MV Zenith');

    await findControl('Add craft');
    expect((await getSettings(database)).defaultVessel).toBe('MV Zenith');
  });

  it.each([
    ['Join vessels', 'Add craft', ['MV Borealis', 'MV Borealis']],
    ['Cancel', 'Save', ['MV Aurora', 'MV Borealis']],
  ])('applies "%s" to the name of another vessel', async (answer, nextControl, expectedNames) => {
    const services = await renderApp({
      craft: [buildCraft(), buildCraft({ name: 'LB2', vesselName: 'MV Borealis' })],
    });
    await renameVessel('MV Borealis');

    await pressControls(answer);

    await findControl(nextControl);
    expect(await listVesselNames(services)).toEqual(expectedNames);
  });

  it('refuses the name of a vessel that has the same craft', async () => {
    await renderApp({ craft: [buildCraft(), buildCraft({ vesselName: 'MV Borealis' })] });

    await renameVessel('MV Borealis');

    expect(await screen.findByText(/^Another vessel has this name/)).toBeOnTheScreen();
  });
});

it.each([
  ['Rename vessel', ['MV Zenith', 'MV Zenith']],
  ['Move this craft', ['MV Zenith', 'MV Aurora']],
])('applies "%s" to a new vessel name on one craft', async (answer, expectedNames) => {
  const services = await renderApp({ craft: buildCraftList(2) });
  await pressControls('LB1', 'Edit craft');

  await enterText('Vessel name', 'MV Zenith');
  await pressControls('Save', answer);

  await screen.findByText('LB1 saved');
  expect(await listVesselNames(services)).toEqual(expectedNames);
});

describe('Add craft', () => {
  it('starts with the vessel on screen rather than the default vessel', async () => {
    await renderApp({ craft: [buildCraft()], settings: { defaultVessel: 'MV Borealis' } });

    await pressControls('Add craft');

    expect(await screen.findByLabelText('Vessel name')).toHaveDisplayValue('MV Aurora');
  });

  it('uses the existing spelling of the vessel', async () => {
    const services = await renderApp({ craft: [buildCraft()] });
    await pressControls('Add craft');

    await enterText('Name', 'LB2');
    await enterText('Vessel name', 'mv  aurora');
    await pressControls('Save');

    await screen.findByText('LB2 saved');
    expect(await listVesselNames(services)).toEqual(['MV Aurora', 'MV Aurora']);
  });
});
