import { screen } from '@testing-library/react-native';
import { buildCraft } from '../builders';
import { enterText, findControl, pressControls, renderApp } from '../renderApp';

async function openChecks() {
  await renderApp({ craft: [buildCraft()] });
  await pressControls('Inspections due', 'New round', /checks for each boat/);
}

async function listRoundCheckNames() {
  await findControl('Add check');
  await pressControls('Back', 'Start round');
  const controls = await screen.findAllByRole('radio', { name: /: OK$/ });
  return controls.map(control => control.props.accessibilityLabel.replace(': OK', ''));
}

it('adds a check at the end of its kind', async () => {
  await openChecks();

  await pressControls('Add check');
  await enterText('Check', 'Drain plug fitted');
  await pressControls('Save');

  expect((await listRoundCheckNames()).at(-1)).toBe('Drain plug fitted');
});

it('rewords a check', async () => {
  await openChecks();

  await pressControls(/^Hull, canopy/);
  await enterText('Check', 'Hull');
  await pressControls('Save');

  expect((await listRoundCheckNames())[0]).toBe('Hull');
});

it('moves a check', async () => {
  await openChecks();

  await pressControls('Move Hull, canopy and hatches down');

  expect((await listRoundCheckNames())[1]).toBe('Hull, canopy and hatches');
});

it.each(['Ask in rounds', 'Lifeboat'])('omits a check after "%s" is switched off', async name => {
  await openChecks();

  await pressControls(/^Hull, canopy/, name, 'Save');

  expect(await listRoundCheckNames()).not.toContain('Hull, canopy and hatches');
});

it('refuses a name that the kind already has', async () => {
  await openChecks();

  await pressControls('Add check');
  await enterText('Check', 'engine starts  and runs');
  await pressControls('Save');

  expect(await screen.findByText('This inspection already has this check')).toBeOnTheScreen();
});
