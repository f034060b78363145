import { expect } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { test } from '../../dev/playwright/fixtures';
import { createJpeg } from '../files';
import { dragPointer, startFirstDefect } from './steps';

test('a swipe shows the next photo', async ({ app, page }) => {
  await app.openHome();
  await app.pressControls(/^LB1/, /^Aft hook/, 'Photo 1');
  await app.waitForText('1 of 3');

  await dragPointer(page, { x: 340, y: 350 }, { x: 40, y: 350 });

  await expect(page.getByRole('heading', { name: '2 of 3' })).toBeVisible();
});

test.describe('on an empty device', () => {
  test.use({ datasetName: 'empty' });

  test('the first defect with a photo takes 6 taps', async ({ app, page }) => {
    await app.openHome();

    await app.pressControls('Add craft');
    await page.locator('input:focus').fill('LB1');
    await app.pressControls('Save', /^LB1/, 'Add defect');
    await page.locator('textarea:focus').fill('Crack');
    await app.chooseFiles('Camera', {
      name: 'a.jpg',
      mimeType: 'image/jpeg',
      buffer: await createJpeg(),
    });
    await app.getControl('Photo 1').waitFor();
    await app.pressControls('Save');

    await expect(app.getControl(/^Crack/).locator('img')).toBeAttached();
  });
});

test.describe('mark-up', () => {
  test.use({ datasetName: 'empty', deviceScaleFactor: 3 });

  const CIRCLE_CENTER = { x: 0.3, y: 0.7 };
  const EXPECTED_CENTER = {
    x: expect.closeTo(CIRCLE_CENTER.x, 1.5),
    y: expect.closeTo(CIRCLE_CENTER.y, 1.5),
  };

  async function addBluePhoto(app, size) {
    await startFirstDefect(app, 'Crack');
    await app.chooseFiles('Camera', {
      name: 'a.jpg',
      mimeType: 'image/jpeg',
      buffer: await createJpeg({ ...size, color: '#0000FF' }),
    });
    await app.pressControls('Photo 1');
  }

  async function drawCircle(app) {
    await app.pressControls('Mark up');
    const canvas = app.page.getByLabel('Drawing area');
    await canvas.hover();
    const box = await canvas.boundingBox();
    const center = {
      x: box.x + box.width * CIRCLE_CENTER.x,
      y: box.y + box.height * CIRCLE_CENTER.y,
    };
    await dragPointer(app.page, { ...center, x: center.x - 40 }, { ...center, x: center.x + 40 });
    await app.pressControls('Done');
  }

  function findBounds({ data, info }, matchesColor) {
    const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
    for (let index = 0; index < info.width * info.height; index += 1) {
      if (matchesColor(data[index * 3], data[index * 3 + 1], data[index * 3 + 2])) {
        bounds.left = Math.min(bounds.left, index % info.width);
        bounds.right = Math.max(bounds.right, index % info.width);
        bounds.top = Math.min(bounds.top, Math.floor(index / info.width));
        bounds.bottom = Math.floor(index / info.width);
      }
    }
    return bounds;
  }

  /** Returns the centre of the yellow pixels on screen, as fractions of the blue photo. */
  async function measureCircleCenter(page) {
    const pixels = await sharp(await page.screenshot())
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const photo = findBounds(pixels, (red, green, blue) => red < 30 && green < 30 && blue > 220);
    const circle = findBounds(pixels, (red, green, blue) => red > 180 && green > 160 && blue < 60);
    return {
      x: ((circle.left + circle.right) / 2 - photo.left) / (photo.right - photo.left),
      y: ((circle.top + circle.bottom) / 2 - photo.top) / (photo.bottom - photo.top),
    };
  }

  async function expectSamePositionInViewerAndPdf(app) {
    await expect.poll(() => measureCircleCenter(app.page)).toEqual(EXPECTED_CENTER);
    await app.pressControls('Back', 'Save', 'Generate report', 'Create PDF');
    await app.getControl('Share').waitFor();
    await expect.poll(() => measureCircleCenter(app.page)).toEqual(EXPECTED_CENTER);
  }

  test('a circle on a landscape photo stays where it was drawn', async ({ app }) => {
    await addBluePhoto(app, { width: 1600, height: 900 });

    await drawCircle(app);

    await expectSamePositionInViewerAndPdf(app);
  });

  test('a circle on a portrait photo stays where it was drawn', async ({ app }) => {
    await addBluePhoto(app, { width: 1200, height: 1600 });

    await drawCircle(app);

    await expectSamePositionInViewerAndPdf(app);
  });

  test('drawing leaves the stored JPEG unchanged', async ({ app, server }) => {
    await addBluePhoto(app, { width: 1600, height: 1200 });
    const directory = `${server.dataDirectory}/data/photos`;
    const readPhotos = () =>
      readdirSync(directory).map(name => readFileSync(`${directory}/${name}`));
    const expectedPhotos = readPhotos();

    await drawCircle(app);
    await app.pressControls('Back', 'Save');

    await app.waitForText('Defect saved');
    expect(readPhotos()).toEqual(expectedPhotos);
  });
});
