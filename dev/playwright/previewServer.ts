import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { DatasetName } from '../datasets/loadDataset';

export interface PreviewServer {
  url: string;
  dataDirectory: string;
  stop(): Promise<void>;
}

/** Runs the dev server on a free port, as a new device that holds `datasetName`. */
export async function startPreviewServer(datasetName: DatasetName): Promise<PreviewServer> {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'davit-preview-'));
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    env: { ...process.env, PORT: '0', DEV_DATA_DIR: dataDirectory, DEV_DATASET: datasetName },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitPromise = once(server, 'exit');

  async function stop(): Promise<void> {
    server.kill();
    await exitPromise;
    await rm(dataDirectory, { recursive: true, force: true });
  }

  for await (const line of createInterface(server.stdout)) {
    const url = line.match(/^Davit preview: (\S+)/)?.[1];
    if (url) {
      return { url, dataDirectory, stop };
    }
  }
  throw new Error(`Dev server exited before it printed its URL: datasetName=${datasetName}`);
}
