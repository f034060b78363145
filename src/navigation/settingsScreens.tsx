import { AboutScreen } from '../screens/settings/AboutScreen';
import { DepartmentFormScreen } from '../screens/settings/DepartmentFormScreen';
import { DepartmentsScreen } from '../screens/settings/DepartmentsScreen';
import { DefaultVesselScreen, ExpiryWarningScreen } from '../screens/settings/SettingFormScreens';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { Stack } from './stack';

export const SETTINGS_SCREENS = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ExpiryWarning" component={ExpiryWarningScreen} />
    <Stack.Screen name="DefaultVessel" component={DefaultVesselScreen} />
    <Stack.Screen name="Departments" component={DepartmentsScreen} />
    <Stack.Screen name="DepartmentForm" component={DepartmentFormScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
