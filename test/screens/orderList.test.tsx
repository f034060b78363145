import { screen, waitFor } from '@testing-library/react-native';
import { pressControls, renderApp } from '../renderApp';
import { buildCraftWithFlares } from '../scenarios';

it.each([
  ['Share PDF', 'application/pdf'],
  ['Share CSV', 'text/csv'],
])('the order list control "%s" shares %s', async (controlName, expectedMimeType) => {
  const services = await renderApp(buildCraftWithFlares([{ quantity: 2 }]));

  await pressControls('Gear to check', 'Order list', controlName);

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: expectedMimeType }]),
  );
});

it('names an entry without a date in place of saying that nothing expires', async () => {
  await renderApp(buildCraftWithFlares([{}], { hasExpiry: true }));

  await pressControls('Gear to check', 'Order list');

  expect(await screen.findByText('No date: LB1')).toBeOnTheScreen();
});
