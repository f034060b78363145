import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { QueryView } from '../components/QueryView';
import { useSettings } from '../hooks/useSettings';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { DeviceNameFormScreen } from '../screens/backup/DeviceNameFormScreen';
import { MergeDetailsScreen } from '../screens/backup/MergeDetailsScreen';
import { MergeReviewScreen } from '../screens/backup/MergeReviewScreen';
import { RestoreReviewScreen } from '../screens/backup/RestoreReviewScreen';
import { ChecklistsScreen } from '../screens/checklists/ChecklistsScreen';
import { ChecklistViewerScreen } from '../screens/checklists/ChecklistViewerScreen';
import { RenameChecklistScreen } from '../screens/checklists/RenameChecklistScreen';
import { CraftDetailScreen } from '../screens/craft/CraftDetailScreen';
import { CopyCraftScreen, CraftFormScreen } from '../screens/craft/CraftFormScreen';
import { CraftListScreen } from '../screens/craft/CraftListScreen';
import { AllDefectsScreen } from '../screens/defects/AllDefectsScreen';
import { DefectFormScreen } from '../screens/defects/DefectFormScreen';
import { GearCountScreen } from '../screens/gear/GearCountScreen';
import { GearEntryFormScreen } from '../screens/gear/GearEntryFormScreen';
import { GearItemFormScreen } from '../screens/gear/GearItemFormScreen';
import { GearMatrixScreen } from '../screens/gear/GearMatrixScreen';
import { OrderListScreen } from '../screens/gear/OrderListScreen';
import { StarterListScreen } from '../screens/gear/StarterListScreen';
import { EditInspectionScreen } from '../screens/inspections/EditInspectionScreen';
import { InspectionHistoryScreen } from '../screens/inspections/InspectionHistoryScreen';
import { InspectionsDueScreen } from '../screens/inspections/InspectionsDueScreen';
import { NewInspectionScreen } from '../screens/inspections/NewInspectionScreen';
import { SchedulesScreen } from '../screens/inspections/SchedulesScreen';
import { DisclaimerScreen } from '../screens/onboarding/DisclaimerScreen';
import { PhotoMarkupScreen } from '../screens/photos/PhotoMarkupScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { ReportOptionsScreen } from '../screens/reports/ReportOptionsScreen';
import { ReportPreviewScreen } from '../screens/reports/ReportPreviewScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { DepartmentFormScreen } from '../screens/settings/DepartmentFormScreen';
import { DepartmentsScreen } from '../screens/settings/DepartmentsScreen';
import { DefaultVesselScreen, ExpiryWarningScreen } from '../screens/settings/SettingFormScreens';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useColors } from '../theme/ThemeProvider';
import type { RouteParams } from '../types/routes';

const Stack = createNativeStackNavigator<RouteParams>();

const MAIN_SCREENS = (
  <>
    <Stack.Screen name="CraftList" component={CraftListScreen} />
    <Stack.Screen name="CraftForm" component={CraftFormScreen} />
    <Stack.Screen name="CopyCraft" component={CopyCraftScreen} />
    <Stack.Screen name="CraftDetail" component={CraftDetailScreen} />
    <Stack.Screen name="DefectForm" component={DefectFormScreen} />
    {/* These screens use horizontal drags themselves. */}
    <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'fade' }}>
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      <Stack.Screen name="PhotoMarkup" component={PhotoMarkupScreen} />
    </Stack.Group>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="DeviceNameForm" component={DeviceNameFormScreen} />
    <Stack.Screen name="MergeDetails" component={MergeDetailsScreen} />
    <Stack.Screen name="MergeReview" component={MergeReviewScreen} />
    <Stack.Screen name="RestoreReview" component={RestoreReviewScreen} />
    <Stack.Screen name="AllDefects" component={AllDefectsScreen} />
    <Stack.Screen name="ReportOptions" component={ReportOptionsScreen} />
    <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
    <Stack.Screen name="GearMatrix" component={GearMatrixScreen} />
    <Stack.Screen name="GearItemForm" component={GearItemFormScreen} />
    <Stack.Screen name="GearEntryForm" component={GearEntryFormScreen} />
    <Stack.Screen name="GearCount" component={GearCountScreen} />
    <Stack.Screen name="StarterList" component={StarterListScreen} />
    <Stack.Screen name="OrderList" component={OrderListScreen} />
    <Stack.Screen name="NewInspection" component={NewInspectionScreen} />
    <Stack.Screen name="EditInspection" component={EditInspectionScreen} />
    <Stack.Screen name="InspectionHistory" component={InspectionHistoryScreen} />
    <Stack.Screen name="InspectionsDue" component={InspectionsDueScreen} />
    <Stack.Screen name="Schedules" component={SchedulesScreen} />
    <Stack.Screen name="Checklists" component={ChecklistsScreen} />
    <Stack.Screen name="ChecklistViewer" component={ChecklistViewerScreen} />
    <Stack.Screen name="RenameChecklist" component={RenameChecklistScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ExpiryWarning" component={ExpiryWarningScreen} />
    <Stack.Screen name="DefaultVessel" component={DefaultVesselScreen} />
    <Stack.Screen name="Departments" component={DepartmentsScreen} />
    <Stack.Screen name="DepartmentForm" component={DepartmentFormScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);

export function AppNavigator(): ReactNode {
  const settingsQuery = useSettings();
  const colors = useColors();
  const baseTheme = useTheme().dark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };

  return (
    <QueryView query={settingsQuery}>
      {({ disclaimerAccepted }) => (
        <NavigationContainer theme={theme}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {disclaimerAccepted ? (
              MAIN_SCREENS
            ) : (
              <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            )}
          </Stack.Navigator>
        </NavigationContainer>
      )}
    </QueryView>
  );
}
