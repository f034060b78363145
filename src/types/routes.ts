import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DefectFilter } from '../domain/defectFilter';
import type { ReportRequest } from '../domain/reportModel';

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
