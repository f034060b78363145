import { screen } from '@testing-library/react-native';
import { buildCraft } from '../builders';
import {
  enterText,
  findControl,
  pickValue,
  pressControls,
  relaunchApp,
  renderApp,
} from '../renderApp';
import { countPrintedImages } from '../reports';
import { buildCraftList, buildCraftWithDefect } from '../scenarios';
import { captureLoggedErrors } from '../testServices';

async function createReportAndRestart(services) {
  await pressControls('Create PDF');
  await findControl('Share');
  await relaunchApp(services);
  await pressControls('Generate report');
}

describe('options', () => {
  it('starts with only the craft whose detail screen opened it', async () => {
    await renderApp({ craft: buildCraftList(2) });

    await pressControls('LB2', 'Generate report');

    expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName('LB2');
  });

  it('requires a craft', async () => {
    await renderApp({ craft: buildCraftList(2) });

    await pressControls('Generate report', 'Select none', 'Create PDF');

    expect(await screen.findByText('Choose at least one craft')).toBeOnTheScreen();
  });

  it('refuses a period that ends before it starts', async () => {
    await renderApp({ craft: [buildCraft()] });
    await pressControls('Generate report');

    await pickValue('To', '2026-01-01');

    expect(await screen.findByText('From must not be after To')).toBeOnTheScreen();
  });

  it('estimates the size', async () => {
    await renderApp(buildCraftWithDefect({ photoCount: 1 }));

    await pressControls('Generate report');

    expect(await screen.findByText(/^About \d+ KB$/)).toBeOnTheScreen();
  });

  it('persists the inspector name', async () => {
    const services = await renderApp({ craft: [buildCraft()] });
    await pressControls('Generate report');
    await enterText('Inspector', 'Third Officer');

    await createReportAndRestart(services);

    expect(await screen.findByLabelText('Inspector')).toHaveDisplayValue('Third Officer');
  });

  it.each(['Include completed items', 'Smallest file', 'Week'])(
    'persists the option "%s"',
    async name => {
      const services = await renderApp({ craft: [buildCraft()] });
      await pressControls('Generate report', name);

      await createReportAndRestart(services);

      expect(await findControl(name)).toBeChecked();
    },
  );

  it('selects a craft again that the last report left out', async () => {
    const services = await renderApp({ craft: buildCraftList(2) });
    await pressControls('Generate report', 'LB2');

    await createReportAndRestart(services);

    expect(await findControl('LB2')).toBeChecked();
  });
});

describe('failure', () => {
  it('offers to create the report without photos', async () => {
    const services = await renderApp(buildCraftWithDefect({ photoCount: 2 }));
    captureLoggedErrors(services);
    jest
      .spyOn(services.pdfPrinter, 'printHtml')
      .mockRejectedValueOnce(new Error('Conversion timed out'));
    await pressControls('Generate report', 'Create PDF');
    await screen.findByText('Report could not be created, try without photos');

    await pressControls('Create without photos');

    await findControl('Share');
    expect(countPrintedImages(services)).toBe(0);
  });

  it('reports full storage', async () => {
    const services = await renderApp({ craft: [buildCraft()] });
    services.deviceInfo.getFreeStorageBytes.mockResolvedValue(1);

    await pressControls('Generate report', 'Create PDF');

    expect(await screen.findByText('Device storage full')).toBeOnTheScreen();
  });
});
