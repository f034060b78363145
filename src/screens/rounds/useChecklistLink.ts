import { useNavigation } from '@react-navigation/native';
import { useChecklists } from '../../hooks/useChecklists';

/** `openChecklists` opens the only checklist directly, and otherwise the list. */
export function useChecklistLink(): { checklistNames: string[]; openChecklists(): void } {
  const navigation = useNavigation();
  const checklists = useChecklists().data ?? [];

  function openChecklists(): void {
    if (checklists.length === 1) {
      navigation.navigate('ChecklistViewer', { checklistId: checklists[0].id });
    } else {
      navigation.navigate('Checklists');
    }
  }

  return { checklistNames: checklists.map(({ name }) => name), openChecklists };
}
