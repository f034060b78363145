import { SpreadsheetImportScreen } from '../screens/spreadsheets/SpreadsheetImportScreen';
import { SpreadsheetProblemsScreen } from '../screens/spreadsheets/SpreadsheetProblemsScreen';
import { SpreadsheetReviewScreen } from '../screens/spreadsheets/SpreadsheetReviewScreen';
import { Stack } from './stack';

export const SPREADSHEET_SCREENS = (
  <>
    <Stack.Screen name="SpreadsheetImport" component={SpreadsheetImportScreen} />
    <Stack.Screen name="SpreadsheetReview" component={SpreadsheetReviewScreen} />
    <Stack.Screen name="SpreadsheetProblems" component={SpreadsheetProblemsScreen} />
  </>
);
