export type GearRoutes = {
  GearMatrix: { vesselKey: string };
  GearItemForm: { vesselKey: string; gearItemId?: string; craftId?: string };
  GearEntryForm: { gearItemId: string; craftId: string };
  GearCount: { craftId: string };
  StarterList: { vesselKey: string };
  OrderList: { vesselKey: string };
};
