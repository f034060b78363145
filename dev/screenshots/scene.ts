import { expect, type Page } from '@playwright/test';
import { SIZE } from '../../src/theme/tokens';
import { test } from '../playwright/fixtures';
import type { PreviewApp } from '../playwright/PreviewApp';

/** A screen is captured after this long without a response, which also covers its transitions. */
const SETTLE_TIME_MS = 600;
const LARGE_FONT_SCALE = 2;

const PORTRAIT_INSETS = { top: 24, bottom: 16 };
const LANDSCAPE_INSETS = { left: 47, right: 47, bottom: 16 };

type CaptureScreen = (name: string) => Promise<void>;

async function emulateSafeArea(page: Page, isLandscape: boolean): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isLandscape ? LANDSCAPE_INSETS : PORTRAIT_INSETS,
  });
}

/**
 * A browser has no font scale, so the served type sizes and `fontScale` are multiplied. A device also
 * applies `maxFontSizeMultiplier`, so its tabs and large titles stay smaller than in these pictures.
 */
async function emulateLargeText(page: Page): Promise<void> {
  await page.route(/theme\/tokens\.ts|\.vite\/deps\//, async route => {
    const response = await route.fetch();
    const pattern = route.request().url().includes('tokens.ts')
      ? /(fontSize|lineHeight): (\d+)/g
      : /(fontScale): (1)\b/g;
    const body = (await response.text()).replace(
      pattern,
      (_match, key, value) => `${key}: ${value * LARGE_FONT_SCALE}`,
    );
    await route.fulfill({ response, body });
  });
}

/** Returns the markup of each control that has no name or is smaller than a touch target. */
function listInvalidControls(app: PreviewApp): Promise<string[]> {
  return app
    .getControl()
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            control =>
              !(control.ariaLabel ?? control.innerText) ||
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(control => control.outerHTML),
      SIZE.touchTarget,
    );
}

/** A screenshot test. `captureScreen` writes `screenshots/<project>/<name>.png`. */
export const scene = test.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async ({ app, page }, provide, { project }) => {
    await emulateSafeArea(page, project.name === 'landscape');
    if (project.name === 'large-text') {
      await emulateLargeText(page);
    }
    let lastResponseMs = 0;
    page.on('response', () => (lastResponseMs = Date.now()));

    await provide(async name => {
      do {
        await page.waitForTimeout(SETTLE_TIME_MS);
      } while (Date.now() - lastResponseMs < SETTLE_TIME_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      expect.soft(await listInvalidControls(app), name).toEqual([]);
    });
  },
});

export async function scrollScreen(page: Page, deltaX: number, deltaY: number): Promise<void> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.mouse.move(width / 3, height * 0.7);
  await page.mouse.wheel(0, deltaY);
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.mouse.wheel(deltaX, 0);
}
