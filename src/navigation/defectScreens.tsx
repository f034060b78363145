import { AllDefectsScreen } from '../screens/defects/AllDefectsScreen';
import { DefectFormScreen } from '../screens/defects/DefectFormScreen';
import { CloseOutFormScreen, DefectUpdateFormScreen } from '../screens/defects/UpdateFormScreens';
import { PhotoMarkupScreen } from '../screens/photos/PhotoMarkupScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { Stack } from './stack';

export const DEFECT_SCREENS = (
  <>
    <Stack.Screen name="DefectForm" component={DefectFormScreen} />
    <Stack.Screen name="DefectUpdateForm" component={DefectUpdateFormScreen} />
    <Stack.Screen name="CloseOutForm" component={CloseOutFormScreen} />
    <Stack.Screen name="AllDefects" component={AllDefectsScreen} />
    {/* These screens use horizontal drags themselves. */}
    <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'fade' }}>
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      <Stack.Screen name="PhotoMarkup" component={PhotoMarkupScreen} />
    </Stack.Group>
  </>
);
