import { GearCountScreen } from '../screens/gear/GearCountScreen';
import { GearEntryFormScreen } from '../screens/gear/GearEntryFormScreen';
import { GearItemFormScreen } from '../screens/gear/GearItemFormScreen';
import { GearMatrixScreen } from '../screens/gear/GearMatrixScreen';
import { OrderListScreen } from '../screens/gear/OrderListScreen';
import { StarterListScreen } from '../screens/gear/StarterListScreen';
import { Stack } from './stack';

export const GEAR_SCREENS = (
  <>
    <Stack.Screen name="GearMatrix" component={GearMatrixScreen} />
    <Stack.Screen name="GearItemForm" component={GearItemFormScreen} />
    <Stack.Screen name="GearEntryForm" component={GearEntryFormScreen} />
    <Stack.Screen name="GearCount" component={GearCountScreen} />
    <Stack.Screen name="StarterList" component={StarterListScreen} />
    <Stack.Screen name="OrderList" component={OrderListScreen} />
  </>
);
