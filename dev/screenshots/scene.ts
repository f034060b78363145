import { expect, type Page } from '@playwright/test';
import { SIZE } from '../../src/theme/tokens';
import { test } from '../playwright/fixtures';
import type { PreviewApp } from '../playwright/PreviewApp';

/** Covers the app's transitions, the placeholder's delay and the loading of thumbnails. */
const SETTLE_TIME_MS = 900;

const PORTRAIT_INSETS = { top: 24, bottom: 16 };
const LANDSCAPE_INSETS = { left: 47, right: 47, bottom: 16 };

type CaptureScreen = (name: string) => Promise<void>;

async function emulateSafeArea(page: Page, isLandscape: boolean): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isLandscape ? LANDSCAPE_INSETS : PORTRAIT_INSETS,
  });
}

/** Returns the markup of each control that has no name or is smaller than a touch target. */
function listFaultyControls(app: PreviewApp): Promise<string[]> {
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

/** A walk through the app. `captureScreen` writes `screenshots/<project>/<name>.png`. */
export const scene = test.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async ({ app, page }, provide, { project }) => {
    await emulateSafeArea(page, project.name === 'landscape');
    await provide(async name => {
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      expect.soft(await listFaultyControls(app), name).toEqual([]);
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
