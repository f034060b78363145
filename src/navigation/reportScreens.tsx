import { ReportOptionsScreen } from '../screens/reports/ReportOptionsScreen';
import { ReportPreviewScreen } from '../screens/reports/ReportPreviewScreen';
import { Stack } from './stack';

export const REPORT_SCREENS = (
  <>
    <Stack.Screen name="ReportOptions" component={ReportOptionsScreen} />
    <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
  </>
);
