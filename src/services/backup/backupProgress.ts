type ExportStep = 'COLLECTING' | 'COPYING' | 'ARCHIVING' | 'VERIFYING' | 'SHARING';
type ImportStep = 'OPENING' | 'VALIDATING' | 'EXTRACTING' | 'COMPARING' | 'COPYING' | 'SAVING';

export interface BackupProgress {
  step: ExportStep | ImportStep;
  /** Present while the step processes a known number of files. */
  files?: { doneCount: number; totalCount: number };
}

export type ProgressListener = (progress: BackupProgress) => void;

/** Limits the number of renders that one step causes. */
const MAX_PROGRESS_EVENT_COUNT = 100;

/** Calls `copyItem` for one item after another, and reports the progress of the step COPYING. */
export async function copyWithProgress<Item>(
  items: readonly Item[],
  onProgress: ProgressListener,
  copyItem: (item: Item) => Promise<void>,
): Promise<void> {
  const itemsPerEvent = Math.ceil(items.length / MAX_PROGRESS_EVENT_COUNT);
  for (const [index, item] of items.entries()) {
    if (index % itemsPerEvent === 0) {
      onProgress({ step: 'COPYING', files: { doneCount: index, totalCount: items.length } });
    }
    await copyItem(item);
  }
}
