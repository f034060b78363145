import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fab } from '../../components/controls/Fab';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ProgressView } from '../../components/feedback/ProgressView';
import { QueryView } from '../../components/feedback/QueryView';
import { showSuccessToast } from '../../components/feedback/Toast';
import { Screen } from '../../components/layout/Screen';
import { CardList } from '../../components/lists/CardList';
import { useAction } from '../../hooks/useAction';
import { useChecklists, useImportChecklist } from '../../hooks/useChecklists';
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

export function ChecklistsScreen(): ReactNode {
  const { t } = useTranslation();
  const importChecklist = useImportChecklist();
  const { runTask, isPending } = useAction();

  async function importPickedFile(): Promise<void> {
    const name = await importChecklist();
    if (name !== null) {
      showSuccessToast(t('checklists.imported', { name }));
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
