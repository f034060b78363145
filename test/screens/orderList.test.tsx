import { waitFor } from '@testing-library/react-native';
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
