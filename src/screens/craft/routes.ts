export type CraftRoutes = {
  CraftList: undefined;
  CraftForm: { craftId?: string; vesselKey?: string };
  RenameVessel: { vesselKey: string };
  CopyCraft: { craftId: string };
  CraftDetail: { craftId: string };
};
