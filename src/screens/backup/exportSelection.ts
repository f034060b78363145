import type { Craft, CraftSide } from '../../types/entities';

export type ExportScope = 'ALL' | CraftSide | 'CHOSEN';

export interface ExportSelection {
  scope: ExportScope;
  /** Used while `scope` is CHOSEN. */
  chosenIds: string[];
  includesChecklists: boolean;
}

export const DEFAULT_EXPORT_SELECTION: ExportSelection = {
  scope: 'ALL',
  chosenIds: [],
  includesChecklists: true,
};

export function isCraftSelected(craft: Craft, { scope, chosenIds }: ExportSelection): boolean {
  return scope === 'CHOSEN'
    ? chosenIds.includes(craft.id)
    : scope === 'ALL' || scope === craft.side;
}
