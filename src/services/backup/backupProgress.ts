import { createYielder } from '../../utils/createYielder';

type ExportStep = 'COLLECTING' | 'VALIDATING' | 'COPYING' | 'ARCHIVING' | 'VERIFYING' | 'SHARING';
type ImportStep = 'OPENING' | 'VALIDATING' | 'EXTRACTING' | 'COMPARING' | 'COPYING' | 'SAVING';

export interface BackupProgress {
  step: ExportStep | ImportStep;
  /** Present while the step processes a known number of files. */
  files?: { doneCount: number; totalCount: number };
}

export type ProgressListener = (progress: BackupProgress) => void;

/** Limits the number of renders that one step causes. */
const MAX_PROGRESS_EVENT_COUNT = 100;

/** Calls `processItem` for one item after another, and reports the progress of `step`. */
export async function processFiles<Item>(
  step: BackupProgress['step'],
  items: readonly Item[],
  onProgress: ProgressListener,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const yieldToEventLoop = createYielder();
  const itemsPerEvent = Math.ceil(items.length / MAX_PROGRESS_EVENT_COUNT);
  for (const [index, item] of items.entries()) {
    if (index % itemsPerEvent === 0) {
      onProgress({ step, files: { doneCount: index, totalCount: items.length } });
      await yieldToEventLoop();
    }
    await processItem(item);
  }
}
