import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BackupRoutes } from './backup/routes';
import type { ChecklistRoutes } from './checklists/routes';
import type { CraftRoutes } from './craft/routes';
import type { DefectRoutes } from './defects/routes';
import type { GearRoutes } from './gear/routes';
import type { InspectionRoutes } from './inspections/routes';
import type { ReportRoutes } from './reports/routes';
import type { SettingsRoutes } from './settings/routes';
import type { SpreadsheetRoutes } from './spreadsheets/routes';

/** Routes carry ids, never records: each screen reads the current rows itself. */
export type RouteParams = { Disclaimer: undefined } & CraftRoutes &
  DefectRoutes &
  GearRoutes &
  InspectionRoutes &
  ChecklistRoutes &
  ReportRoutes &
  BackupRoutes &
  SpreadsheetRoutes &
  SettingsRoutes;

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
