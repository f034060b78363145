import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DefectFilter } from '../domain/defectFilter';
import type { ReportRequest } from '../domain/reportModel';
import type { InspectionKind } from './entities';

/** Routes carry ids, never records: each screen reads the current rows itself. */
export type RouteParams = {
  Backup: undefined;
  DeviceNameForm: undefined;
  MergeReview: undefined;
  MergeDetails: { listName: 'replacedValues' | 'joinedRecords' | 'deletedRecords' };
  RestoreReview: undefined;
  Disclaimer: undefined;
  CraftList: undefined;
  CraftForm: { craftId?: string };
  CopyCraft: { craftId: string };
  CraftDetail: { craftId: string };
  DefectForm: { craftId: string; defectId?: string; draftId?: string };
  PhotoViewer: { photoId: string };
  PhotoMarkup: { photoId: string };
  AllDefects: { vesselKey: string };
  ReportOptions: {
    vesselKey: string;
    craftId?: string;
    defectFilter?: DefectFilter;
    includesCompleted?: boolean;
  };
  ReportPreview: ReportRequest;
  GearMatrix: { vesselKey: string };
  GearItemForm: { vesselKey: string; gearItemId?: string; craftId?: string };
  GearEntryForm: { gearItemId: string; craftId: string };
  GearCount: { craftId: string };
  StarterList: { vesselKey: string };
  OrderList: { vesselKey: string };
  NewInspection: { vesselKey: string; craftId?: string; kind?: InspectionKind };
  EditInspection: { recordId: string };
  InspectionHistory: { craftId: string };
  InspectionsDue: { vesselKey: string };
  Schedules: { vesselKey: string };
  Checklists: undefined;
  ChecklistViewer: { checklistId: string };
  RenameChecklist: { checklistId: string };
  Settings: undefined;
  ExpiryWarning: undefined;
  DefaultVessel: undefined;
  Departments: undefined;
  DepartmentForm: { departmentId?: string };
  About: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  RouteName
>;

declare global {
  // React Navigation reads the route types of `useNavigation` from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
