import type { FileScope } from '../../domain/backup/fileScope';
import type { Craft, CraftSide } from '../../types/entities';

export type ExportScope = 'ALL' | CraftSide | 'CHOSEN';

export interface ExportSelection {
  scope: ExportScope;
  /** Used while `scope` is CHOSEN. */
  chosenIds: string[];
  fileScope: FileScope;
  includesChecklists: boolean;
}

export const DEFAULT_EXPORT_SELECTION: ExportSelection = {
  scope: 'ALL',
  chosenIds: [],
  fileScope: 'ALL',
  includesChecklists: true,
};

export function isCraftSelected(craft: Craft, { scope, chosenIds }: ExportSelection): boolean {
  return scope === 'CHOSEN'
    ? chosenIds.includes(craft.id)
    : scope === 'ALL' || scope === craft.side;
}
