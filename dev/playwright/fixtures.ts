import { test as baseTest } from '@playwright/test';
import type { DatasetName } from '../datasets/loadDataset';
import { PreviewApp } from './PreviewApp';
import { startPreviewServer, type PreviewServer } from './previewServer';

interface PreviewFixtures {
  datasetName: DatasetName;
  server: PreviewServer;
  app: PreviewApp;
}

/** Each test gets its own dev server, and so its own device. */
export const test = baseTest.extend<PreviewFixtures>({
  datasetName: ['tanker', { option: true }],
  server: async ({ datasetName }, use) => {
    const server = await startPreviewServer(datasetName);
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
  app: ({ page }, use) => use(new PreviewApp(page)),
});
