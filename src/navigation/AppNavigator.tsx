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
import { CraftDetailScreen } from '../screens/craft/CraftDetailScreen';
import { CraftFormScreen } from '../screens/craft/CraftFormScreen';
import { CraftListScreen } from '../screens/craft/CraftListScreen';
import { AllDefectsScreen } from '../screens/defects/AllDefectsScreen';
import { DefectFormScreen } from '../screens/defects/DefectFormScreen';
import { DisclaimerScreen } from '../screens/onboarding/DisclaimerScreen';
import { PhotoMarkupScreen } from '../screens/photos/PhotoMarkupScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { ReportOptionsScreen } from '../screens/reports/ReportOptionsScreen';
import { ReportPreviewScreen } from '../screens/reports/ReportPreviewScreen';
import { useColors } from '../theme/ThemeProvider';
import type { RouteParams } from '../types/routes';

const Stack = createNativeStackNavigator<RouteParams>();

const MAIN_SCREENS = (
  <>
    <Stack.Screen name="CraftList" component={CraftListScreen} />
    <Stack.Screen name="CraftForm" component={CraftFormScreen} />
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
