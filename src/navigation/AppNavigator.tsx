import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { QueryView } from '../components/feedback/QueryView';
import { useSettings } from '../hooks/useSettings';
import { DisclaimerScreen } from '../screens/onboarding/DisclaimerScreen';
import type { RouteParams } from '../screens/routes';
import { useColors } from '../theme/ThemeProvider';
import { BACKUP_SCREENS } from './backupScreens';
import { CHECKLIST_SCREENS } from './checklistScreens';
import { CRAFT_SCREENS } from './craftScreens';
import { DEFECT_SCREENS } from './defectScreens';
import { ExternalEntryPoints } from './ExternalEntryPoints';
import { GEAR_SCREENS } from './gearScreens';
import { INSPECTION_SCREENS } from './inspectionScreens';
import { REPORT_SCREENS } from './reportScreens';
import { SETTINGS_SCREENS } from './settingsScreens';
import { SPREADSHEET_SCREENS } from './spreadsheetScreens';
import { Stack } from './stack';

// The first of the craft screens is Home.
const MAIN_SCREENS = (
  <>
    {CRAFT_SCREENS}
    {DEFECT_SCREENS}
    {GEAR_SCREENS}
    {INSPECTION_SCREENS}
    {CHECKLIST_SCREENS}
    {REPORT_SCREENS}
    {BACKUP_SCREENS}
    {SPREADSHEET_SCREENS}
    {SETTINGS_SCREENS}
  </>
);

export function AppNavigator(): ReactNode {
  const settingsQuery = useSettings();
  const navigation = useNavigationContainerRef<RouteParams>();
  const [rootRouteName, setRootRouteName] = useState<string>();
  const readRootRoute = (): void => setRootRouteName(navigation.getRootState()?.routes[0].name);
  const colors = useColors();
  const baseTheme = useTheme().dark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };

  return (
    <QueryView query={settingsQuery}>
      {({ disclaimerAccepted }) => (
        <NavigationContainer
          ref={navigation}
          theme={theme}
          onReady={readRootRoute}
          onStateChange={readRootRoute}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {disclaimerAccepted ? (
              MAIN_SCREENS
            ) : (
              <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            )}
          </Stack.Navigator>
          {rootRouteName === 'CraftList' && <ExternalEntryPoints navigation={navigation} />}
        </NavigationContainer>
      )}
    </QueryView>
  );
}
