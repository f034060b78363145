import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fab } from '../../components/controls/Fab';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ProgressView } from '../../components/feedback/ProgressView';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { CardList } from '../../components/lists/CardList';
import { MAX_CHECKLIST_BYTES } from '../../domain/checklists/checklistNames';
import { useAction } from '../../hooks/useAction';
import { useChecklists } from '../../hooks/useChecklists';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../routes';
import { ChecklistCard } from './ChecklistCard';

function ChecklistList(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useChecklists()}>
      {checklists =>
        checklists.length === 0 ? (
          <EmptyState
            icon="clipboard-text-outline"
            title={t('checklists.emptyTitle')}
            body={t('checklists.emptyBody')}
          />
        ) : (
          <CardList
            items={checklists}
            getKey={({ id }) => id}
            renderCard={checklist => <ChecklistCard checklist={checklist} />}
          />
        )
      }
    </QueryView>
  );
}

export function ChecklistsScreen({ navigation }: ScreenProps<'Checklists'>): ReactNode {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const { runTask, isPending } = useAction();

  async function importPickedFile(): Promise<void> {
    const incomingFile = await documentPicker.pickDocument({
      fileType: 'pdf',
      maxSizeBytes: MAX_CHECKLIST_BYTES,
    });
    if (incomingFile) {
      navigation.navigate('ChecklistImport', { incomingFile, isRequested: true });
    }
  }

  return (
    <Screen title={t('checklists.title')}>
      {isPending ? <ProgressView title={t('checklists.importing')} /> : <ChecklistList />}
      {!isPending && (
        <Fab
          icon="tray-arrow-down"
          label={t('checklists.import')}
          onPress={() => runTask(importPickedFile)}
        />
      )}
    </Screen>
  );
}
