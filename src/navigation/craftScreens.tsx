import { CraftDetailScreen } from '../screens/craft/CraftDetailScreen';
import { CopyCraftScreen, CraftFormScreen } from '../screens/craft/CraftFormScreen';
import { CraftListScreen } from '../screens/craft/CraftListScreen';
import { RenameVesselScreen } from '../screens/craft/RenameVesselScreen';
import { Stack } from './stack';

export const CRAFT_SCREENS = (
  <>
    <Stack.Screen name="CraftList" component={CraftListScreen} />
    <Stack.Screen name="CraftForm" component={CraftFormScreen} />
    <Stack.Screen name="CopyCraft" component={CopyCraftScreen} />
    <Stack.Screen name="CraftDetail" component={CraftDetailScreen} />
    <Stack.Screen name="RenameVessel" component={RenameVesselScreen} />
  </>
);
