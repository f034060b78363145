type ExportStep = 'COLLECTING' | 'COPYING' | 'ARCHIVING' | 'VERIFYING' | 'SHARING';
type ImportStep = 'OPENING' | 'VALIDATING' | 'EXTRACTING' | 'COMPARING' | 'COPYING' | 'SAVING';

export interface BackupProgress {
  step: ExportStep | ImportStep;
  /** Present while the step works through a known number of files. */
  files?: { doneCount: number; totalCount: number };
}

export type ProgressListener = (progress: BackupProgress) => void;

/** Limits the number of renders that one step causes. */
const MAX_REPORT_COUNT = 100;

/** Calls `copyItem` for one item after another, and reports the progress of the step COPYING. */
export async function copyWithProgress<Item>(
  items: readonly Item[],
  onProgress: ProgressListener,
  copyItem: (item: Item) => Promise<void>,
): Promise<void> {
  const reportInterval = Math.ceil(items.length / MAX_REPORT_COUNT);
  for (const [index, item] of items.entries()) {
    if (index % reportInterval === 0) {
      onProgress({ step: 'COPYING', files: { doneCount: index, totalCount: items.length } });
    }
    await copyItem(item);
  }
}
