import { expect } from '@playwright/test';
import { test } from '../../dev/playwright/fixtures';
import { readPageTexts } from './pdf';
import { startFirstDefect } from './steps';

test('every page has the notice and its page number', async ({ app }) => {
  await app.openHome();

  await app.pressControls('Generate report', 'Create PDF');
  const pageTexts = await readPageTexts(await app.readSharedFile('Share'));

  expect(pageTexts).toEqual(
    pageTexts.map((_, index) =>
      expect.stringContaining(`statutoryrules.Page${index + 1}of${pageTexts.length}`),
    ),
  );
});

test('"Smallest file" gives a smaller PDF', async ({ app }) => {
  await app.openHome();
  await app.pressControls('Generate report', 'Create PDF');
  const standardPdf = await app.readSharedFile('Share');

  await app.pressControls('Back', 'Smallest file', 'Create PDF');

  expect((await app.readSharedFile('Share')).length).toBeLessThan(standardPdf.length * 0.95);
});

test('Create PDF scrolls back to a reversed period', async ({ app, page }) => {
  await app.openHome();
  await app.pressControls('Generate report', 'To');
  await app.enterText('To', '2020-01-01');
  await app.pressControls('Done');
  await page.getByText('Full report').scrollIntoViewIfNeeded();

  await app.pressControls('Create PDF');

  await expect(page.getByText('From must not be after To')).toBeInViewport();
});

test.describe('a report of several parts', () => {
  test.use({ datasetName: 'cruise' });

  test('prints each defect once', async ({ app }) => {
    test.slow();
    await app.openHome();

    await app.pressControls('Generate report', 'Include photos', 'Create PDF');
    const text = (await readPageTexts(await app.readSharedFile('Share'))).join('');

    expect(text.match(/·Reported\d/g)).toHaveLength(300);
  });
});

test.describe('user text', () => {
  test.use({ datasetName: 'empty' });

  async function printDefect(app, title, notes) {
    await startFirstDefect(app, title);
    await app.enterText('Notes', notes);
    await app.pressControls('Save', 'Generate report', 'Create PDF');
    return (await readPageTexts(await app.readSharedFile('Share'))).join('');
  }

  test('markup, Cyrillic and Chinese print as text', async ({ app }) => {
    expect(await printDefect(app, '<b>Трос</b>救生艇', '')).toContain('<b>Трос</b>救生艇');
  });

  test('a note of 4,000 characters prints whole across a page break', async ({ app }) => {
    const notes = 'Ж\n'.repeat(100) + 'Ж'.repeat(3800);

    expect((await printDefect(app, 'Long note', notes)).match(/Ж/g)).toHaveLength(3900);
  });
});
