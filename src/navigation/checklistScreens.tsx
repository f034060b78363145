import { ChecklistImportScreen } from '../screens/checklists/ChecklistImportScreen';
import { ChecklistsScreen } from '../screens/checklists/ChecklistsScreen';
import { ChecklistViewerScreen } from '../screens/checklists/ChecklistViewerScreen';
import { RenameChecklistScreen } from '../screens/checklists/RenameChecklistScreen';
import { Stack } from './stack';

export const CHECKLIST_SCREENS = (
  <>
    <Stack.Screen name="Checklists" component={ChecklistsScreen} />
    <Stack.Screen name="ChecklistViewer" component={ChecklistViewerScreen} />
    <Stack.Screen name="RenameChecklist" component={RenameChecklistScreen} />
    <Stack.Screen name="ChecklistImport" component={ChecklistImportScreen} />
  </>
);
