import { screen } from '@testing-library/react-native';
import { enterText, findControl, pressControls, renderApp } from '../renderApp';
import { buildCraftWithFlares } from '../scenarios';

it('renames an item', async () => {
  await renderApp(buildCraftWithFlares([{}]));
  await pressControls('Gear to check', 'Edit Hand flares');

  await enterText('Name', 'Red flares');
  await pressControls('Save');

  expect(await findControl('Edit Red flares')).toBeOnTheScreen();
});

it('deletes an item', async () => {
  await renderApp(buildCraftWithFlares([{}]));

  await pressControls('Gear to check', 'Edit Hand flares', 'Delete', 'Delete');

  expect(await screen.findByText('No small gear yet')).toBeOnTheScreen();
});

it('refuses the name of an existing item with another unit', async () => {
  await renderApp(buildCraftWithFlares([{}]));
  await pressControls('LB1', 'Small gear', 'Add item');

  await enterText('Name', 'hand flares');
  await enterText('Unit', 'boxes');
  await pressControls('Save');

  expect(await screen.findByText(/Hand flares is already counted in pcs/)).toBeOnTheScreen();
});
