export type CraftRoutes = {
  CraftList: undefined;
  CraftForm: { craftId?: string };
  CopyCraft: { craftId: string };
  CraftDetail: { craftId: string };
};
