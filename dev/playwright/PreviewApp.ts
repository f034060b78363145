import type { FileChooser, Locator, Page, Route } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { Procedures } from '../server/procedures';

const CONTROL_ROLES = ['button', 'checkbox', 'menuitem', 'radio', 'switch', 'tab'] as const;

/** Operates the preview as a user does, by accessible names. */
export class PreviewApp {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** A string must match the whole name. Without `name`, the locator matches every control. */
  getControl(name?: string | RegExp): Locator {
    return CONTROL_ROLES.map(role => this.page.getByRole(role, { name, exact: true })).reduce(
      (union, locator) => union.or(locator),
    );
  }

  /** Accepts the disclaimer and waits for Home. `query` sets the device conditions. */
  async openHome(query = ''): Promise<void> {
    await this.page.goto(`/${query}`);
    await this.pressControls('I understand');
    await this.getControl('Add craft').waitFor();
  }

  async pressControls(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.getControl(name).first().click();
    }
  }

  async enterText(label: string, text: string): Promise<void> {
    await this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'))
      .fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async chooseFiles(
    controlName: string | RegExp,
    files: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressControls(controlName),
    ]);
    await chooser.setFiles(files);
  }

  /** Drops a file on the page, which stands in for opening it from another app. */
  openFromOtherApp(name: string, content: Uint8Array): Promise<void> {
    return this.page.evaluate(
      file => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([new Uint8Array(file.bytes)], file.name));
        dispatchEvent(new DragEvent('drop', { dataTransfer }));
      },
      { name, bytes: Array.from(content) },
    );
  }

  /** Returns the content of the file that the control passes to the share sheet. */
  async readSharedFile(controlName: string): Promise<Buffer> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressControls(controlName),
    ]);
    return readFile(await download.path());
  }

  /** Fails each call of a stand-in whose arguments contain `text`, until `restoreProcedures`. */
  failProcedure(name: keyof Procedures, message: string, text = ''): Promise<void> {
    return this.interceptProcedure(name, text, route =>
      route.fulfill({ status: 400, body: message }),
    );
  }

  /** Runs `task` while each call of a stand-in whose arguments contain `text` stays pending. */
  async runWhilePending(
    name: keyof Procedures,
    text: string,
    task: () => Promise<void>,
  ): Promise<void> {
    const pendingRoutes: Route[] = [];
    await this.interceptProcedure(name, text, route => pendingRoutes.push(route));
    await task();
    await Promise.all(pendingRoutes.map(route => route.continue()));
    await this.restoreProcedures();
  }

  restoreProcedures(): Promise<void> {
    return this.page.unrouteAll();
  }

  private async interceptProcedure(
    name: keyof Procedures,
    text: string,
    handleRoute: (route: Route) => unknown,
  ): Promise<void> {
    await this.page.route(`/device/${name}`, route =>
      route.request().postData()?.includes(text) ? handleRoute(route) : route.continue(),
    );
  }
}
