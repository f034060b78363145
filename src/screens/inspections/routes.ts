import type { InspectionKind } from '../../types/entities';

export type InspectionRoutes = {
  NewInspection: { vesselKey: string; craftId?: string; kind?: InspectionKind };
  EditInspection: { recordId: string };
  InspectionHistory: { craftId: string };
  InspectionsDue: { vesselKey: string };
  Schedules: { vesselKey: string };
  CheckItems: { kind: InspectionKind } | undefined;
  CheckItemForm: { kind: InspectionKind; checkItemId?: string };
  NewRound: { vesselKey: string; craftId?: string };
  Round: { vesselKey: string };
};
