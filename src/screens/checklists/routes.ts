export type ChecklistRoutes = {
  Checklists: undefined;
  ChecklistViewer: { checklistId: string };
  RenameChecklist: { checklistId: string };
};
