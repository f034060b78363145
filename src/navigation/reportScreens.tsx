import { ReportOptionsScreen } from '../screens/reports/ReportOptionsScreen';
import { ReportPreviewScreen } from '../screens/reports/ReportPreviewScreen';
import { SignatureScreen } from '../screens/reports/SignatureScreen';
import { Stack } from './stack';

export const REPORT_SCREENS = (
  <>
    <Stack.Screen name="ReportOptions" component={ReportOptionsScreen} />
    <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
    {/* A stroke that starts at the edge must not go back. */}
    <Stack.Screen
      name="ReportSignature"
      component={SignatureScreen}
      options={{ gestureEnabled: false }}
    />
  </>
);
