import { EditInspectionScreen } from '../screens/inspections/EditInspectionScreen';
import { InspectionHistoryScreen } from '../screens/inspections/InspectionHistoryScreen';
import { InspectionsDueScreen } from '../screens/inspections/InspectionsDueScreen';
import { NewInspectionScreen } from '../screens/inspections/NewInspectionScreen';
import { SchedulesScreen } from '../screens/inspections/SchedulesScreen';
import { Stack } from './stack';

export const INSPECTION_SCREENS = (
  <>
    <Stack.Screen name="NewInspection" component={NewInspectionScreen} />
    <Stack.Screen name="EditInspection" component={EditInspectionScreen} />
    <Stack.Screen name="InspectionHistory" component={InspectionHistoryScreen} />
    <Stack.Screen name="InspectionsDue" component={InspectionsDueScreen} />
    <Stack.Screen name="Schedules" component={SchedulesScreen} />
  </>
);
