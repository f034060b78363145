import { CheckItemFormScreen } from '../screens/inspections/CheckItemFormScreen';
import { CheckItemsScreen } from '../screens/inspections/CheckItemsScreen';
import { EditInspectionScreen } from '../screens/inspections/EditInspectionScreen';
import { InspectionHistoryScreen } from '../screens/inspections/InspectionHistoryScreen';
import { InspectionsDueScreen } from '../screens/inspections/InspectionsDueScreen';
import { NewInspectionScreen } from '../screens/inspections/NewInspectionScreen';
import { SchedulesScreen } from '../screens/inspections/SchedulesScreen';
import { NewRoundScreen } from '../screens/rounds/NewRoundScreen';
import { RoundScreen } from '../screens/rounds/RoundScreen';
import { Stack } from './stack';

export const INSPECTION_SCREENS = (
  <>
    <Stack.Screen name="NewInspection" component={NewInspectionScreen} />
    <Stack.Screen name="EditInspection" component={EditInspectionScreen} />
    <Stack.Screen name="InspectionHistory" component={InspectionHistoryScreen} />
    <Stack.Screen name="InspectionsDue" component={InspectionsDueScreen} />
    <Stack.Screen name="Schedules" component={SchedulesScreen} />
    <Stack.Screen name="CheckItems" component={CheckItemsScreen} />
    <Stack.Screen name="CheckItemForm" component={CheckItemFormScreen} />
    <Stack.Screen name="NewRound" component={NewRoundScreen} />
    <Stack.Screen name="Round" component={RoundScreen} />
  </>
);
