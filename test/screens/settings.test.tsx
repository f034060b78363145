import { screen } from '@testing-library/react-native';
import { addDays } from '../../src/domain/time/dates';
import { DARK_COLORS } from '../../src/theme/colors';
import { DEPARTMENT_IDS } from '../builders';
import { enterText, findControl, pressControls, relaunchApp, renderApp } from '../renderApp';
import { buildCraftWithDefect, buildCraftWithFlares } from '../scenarios';
import { listRows, TODAY } from '../testServices';

it('applies a longer expiry warning to Home', async () => {
  await renderApp(buildCraftWithFlares([{ expiresAt: addDays(TODAY, 60) }]));
  await pressControls('Menu', 'Settings', 'Expiry warning');

  await enterText('Days before expiry', '60');
  await pressControls('Save');
  await screen.findByText('60 days before');
  await pressControls('Back');

  expect(await findControl('Gear to check: 1')).toBeOnTheScreen();
});

it.each(['0', '181'])('refuses an expiry warning of %s days', async dayCount => {
  await renderApp();
  await pressControls('Menu', 'Settings', 'Expiry warning');

  await enterText('Days before expiry', dayCount);
  await pressControls('Save');

  expect(await screen.findByText(/whole number from 1 to 180/)).toBeOnTheScreen();
});

it('saves the default vessel', async () => {
  await renderApp();
  await pressControls('Menu', 'Settings', 'Default vessel');

  await enterText('Vessel name', 'MV Borealis');
  await pressControls('Save');

  expect(await screen.findByText('MV Borealis')).toBeOnTheScreen();
});

it('shows the first screen after a restart in the chosen appearance', async () => {
  const services = await renderApp();
  await pressControls('Menu', 'Settings', 'Appearance', 'Dark');

  await relaunchApp(services);

  expect(screen.getByText('Davit')).toHaveStyle({ color: DARK_COLORS.text });
});

describe('departments', () => {
  async function openDepartments(records) {
    const services = await renderApp(records);
    await pressControls('Menu', 'Settings', 'Departments');
    return services;
  }

  it('adds a department at the end', async () => {
    await openDepartments();

    await pressControls('Add department');
    await enterText('Name', 'Electrical');
    await pressControls('Save');
    await findControl('Electrical');
    await pressControls('Back');

    expect(await screen.findByText('Deck, Engine, Safety, Electrical')).toBeOnTheScreen();
  });

  it('refuses a rename to the name of another department', async () => {
    await openDepartments();

    await pressControls('Safety');
    await enterText('Name', ' deck ');
    await pressControls('Save');

    expect(await screen.findByText('This name is already in use')).toBeOnTheScreen();
  });

  it('reorders departments', async () => {
    await openDepartments();

    await pressControls('Move Safety up', 'Back');

    expect(await screen.findByText('Deck, Safety, Engine')).toBeOnTheScreen();
  });

  it('says how many defects lose a deleted department', async () => {
    await openDepartments(buildCraftWithDefect({ departmentId: DEPARTMENT_IDS.Deck }));

    await pressControls('Deck', 'Delete');

    expect(await screen.findByText(/^1 defect loses its department/)).toBeOnTheScreen();
  });

  it('clears a deleted department from its defects without a stamp', async () => {
    const services = await openDepartments(
      buildCraftWithDefect({ departmentId: DEPARTMENT_IDS.Deck }),
    );

    await pressControls('Deck', 'Delete', 'Delete');

    await screen.findByText('Deck deleted');
    expect(await listRows(services, 'defects')).toEqual([
      expect.objectContaining({ departmentId: null, fieldUpdatedAt: {} }),
    ]);
  });
});
