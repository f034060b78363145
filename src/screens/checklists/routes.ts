import type { PickedDocument } from '../../types/platform';

export type ChecklistRoutes = {
  Checklists: undefined;
  /** `isRequested` is true if the user has already pressed Import. */
  ChecklistImport: { incomingFile: PickedDocument; isRequested?: boolean };
  ChecklistViewer: { checklistId: string };
  RenameChecklist: { checklistId: string };
};
