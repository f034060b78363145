import type { Defect, DefectUpdate } from '../../types/entities';

/** What a timeline, a card or a report shows of an update. */
export type UpdateLine = Pick<DefectUpdate, 'kind' | 'text' | 'authorName' | 'writtenAt'>;

export type UpdateRow = UpdateLine & Pick<DefectUpdate, 'id' | 'defectId' | 'photoId'>;

/** Who writes an update, and on which local date. */
export type UpdateOrigin = Pick<DefectUpdate, 'authorName' | 'writtenAt'>;

/** A completion or a reopening, with what is needed to revert it. */
export interface StatusChange {
  defectId: string;
  previousFields: Pick<Defect, 'status' | 'completedAt'>;
  /** The line that it added to the timeline. */
  updateId: string;
}

/** Returns the `COMPLETED` update that no `REOPENED` one follows. `updates` are oldest first. */
export function findCloseOut<Update extends UpdateLine>(
  updates: readonly Update[],
): Update | undefined {
  const statusUpdate = updates
    .filter(({ kind }) => kind === 'COMPLETED' || kind === 'REOPENED')
    .at(-1);
  return statusUpdate?.kind === 'COMPLETED' ? statusUpdate : undefined;
}
