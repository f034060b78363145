import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildCraft } from '../builders';
import {
  enterText,
  findControl,
  pickValue,
  pressControls,
  relaunchApp,
  renderApp,
} from '../renderApp';
import { countPrintedImages, getPrintedText } from '../reports';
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

describe('records only', () => {
  it('is shared after 4 taps from Home', async () => {
    const services = await renderApp({ craft: [buildCraft()] });

    await pressControls('Generate report', 'Records only', 'Create PDF', 'Share');

    expect(services.shareSheet.sharedFiles).toMatchObject([
      { path: expect.stringContaining('Lifeboat-records-') },
    ]);
  });

  it('is not remembered for the next report', async () => {
    const services = await renderApp({ craft: [buildCraft()] });
    await pressControls('Generate report', 'Records only');

    await createReportAndRestart(services);

    expect(await findControl('Full report')).toBeSelected();
  });
});

describe('work list', () => {
  const COMPLETED_LONG_AGO = { reportedAt: '2020-01-01', completedAt: '2020-01-02T10:00:00.000Z' };

  it('prints the Completed tab whatever the remembered period', async () => {
    const services = await renderApp(buildCraftWithDefect(COMPLETED_LONG_AGO));

    await pressControls(/^Active defects:/, 'Completed', 'Generate report', 'Create PDF');

    await findControl('Share');
    expect(getPrintedText(services)).toContain('Release cable stiff');
  });

  it('can be changed to a full report', async () => {
    await renderApp(buildCraftWithDefect());

    await pressControls(/^Active defects:/, 'Generate report', 'Make a full report instead');

    expect(await findControl('Include inspection log')).toBeOnTheScreen();
  });
});

describe('signature', () => {
  async function signAsMaster() {
    await pressControls('Generate report', /^Master’s signature/);
    await screen.findByLabelText('Signature pad');
    await act(async () =>
      fireGestureHandler(getByGestureTestId('signature'), [
        { x: 10, y: 10 },
        { x: 50, y: 30 },
      ]),
    );
    await pressControls('Done');
  }

  it('is printed with the date', async () => {
    const services = await renderApp({ craft: [buildCraft()] });
    await signAsMaster();

    await pressControls('Create PDF');

    await findControl('Share');
    expect(getPrintedText(services)).toContain('Master or company representative · 10 Mar 2027');
  });

  it('is not kept for the next report', async () => {
    await renderApp({ craft: [buildCraft()] });
    await signAsMaster();
    await screen.findByText('Signed for this report only');

    await pressControls('Back', 'Generate report');

    expect(await findControl(/^Master’s signature/)).toHaveTextContent(/Optional/);
  });

  it('can be cleared', async () => {
    await renderApp({ craft: [buildCraft()] });
    await signAsMaster();

    await pressControls(/^Master’s signature/, 'Clear', 'Done');

    expect(await findControl(/^Master’s signature/)).toHaveTextContent(/Optional/);
  });
});

describe('failure', () => {
  it('warns of a photo that could not be prepared, and prints it after Retry', async () => {
    const services = await renderApp(buildCraftWithDefect({ photoCount: 1 }));
    captureLoggedErrors(services);
    const resizeImage = jest
      .spyOn(services.imageResizer, 'resizeImage')
      .mockRejectedValue(new Error('Out of memory'));
    await pressControls('Generate report', 'Create PDF');
    await screen.findByText('1 photo could not be prepared and is left out');
    resizeImage.mockRestore();

    await pressControls('Retry');

    await waitFor(() => expect(countPrintedImages(services)).toBe(1));
  });

  it('gives other advice for a report that has no photos', async () => {
    const services = await renderApp({ craft: [buildCraft()] });
    captureLoggedErrors(services);
    jest
      .spyOn(services.pdfPrinter, 'printHtml')
      .mockRejectedValue(new Error('Conversion timed out'));

    await pressControls('Generate report', 'Create PDF');

    expect(await screen.findByText(/Choose fewer craft or a shorter period/)).toBeOnTheScreen();
  });

  it('creates the report again after the preview failed to open it', async () => {
    const services = await renderApp({ craft: [buildCraft()] });
    await pressControls('Generate report', 'Create PDF');
    await findControl('Share');
    await act(async () => screen.UNSAFE_getByType(services.PdfView).props.onError());

    await pressControls('Retry');

    await waitFor(() => expect(services.pdfPrinter.printedHtml).toHaveLength(2));
  });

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

  it('does not offer to omit photos from Records only', async () => {
    const services = await renderApp({ craft: [buildCraft()] });
    services.deviceInfo.getFreeStorageBytes.mockResolvedValue(1);

    await pressControls('Generate report', 'Records only', 'Create PDF');

    await screen.findByText('Device storage full');
    expect(screen.queryByText('Create without photos')).toBeNull();
  });

  it('reports full storage', async () => {
    const services = await renderApp({ craft: [buildCraft()] });
    services.deviceInfo.getFreeStorageBytes.mockResolvedValue(1);

    await pressControls('Generate report', 'Create PDF');

    expect(await screen.findByText('Device storage full')).toBeOnTheScreen();
  });
});
