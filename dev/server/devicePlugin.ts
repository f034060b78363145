import { existsSync } from 'node:fs';
import type { Plugin } from 'vite';
import { loadDataset, parseDatasetName } from '../datasets/loadDataset';
import { findChromiumPath } from '../node/chromium';
import { createNodeStorage } from '../node/nodeStorage';
import { createChromiumPdfPrinter } from '../node/pdfPrinter';
import { createDeviceRoutes } from './deviceRoutes';
import { createProcedures } from './procedures';

/** Gives the preview one device's storage in `rootDirectory`, under the `/device` routes. */
export function createDevicePlugin(rootDirectory: string): Plugin {
  const datasetName = parseDatasetName(process.env.DEV_DATASET ?? 'tanker');
  const storage = createNodeStorage(rootDirectory);
  const pdfPrinter = createChromiumPdfPrinter(storage.temporaryDirectory);

  return {
    name: 'davit-device',
    async configureServer(server) {
      try {
        findChromiumPath();
      } catch (error) {
        server.config.logger.warn((error as Error).message);
      }
      if (!existsSync(storage.fileSystem.dataDirectory)) {
        await loadDataset(storage, datasetName);
      }
      const procedures = createProcedures(storage, pdfPrinter);
      server.middlewares.use(
        '/device',
        createDeviceRoutes({
          rootDirectory,
          uploadDirectory: storage.temporaryDirectory,
          procedures,
        }),
      );
    },
    closeBundle: () => pdfPrinter.close(),
  };
}
