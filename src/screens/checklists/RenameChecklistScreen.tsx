import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { MAX_CHECKLIST_NAME_LENGTH } from '../../domain/checklists/checklistNames';
import { listOtherNames } from '../../domain/text/names';
import { buildUniqueNameSchema } from '../../domain/text/validation';
import { useChecklists, useRenameChecklist } from '../../hooks/useChecklists';
import type { ScreenProps } from '../routes';
import { SingleFieldForm } from '../shared/SingleFieldForm';

export function RenameChecklistScreen({ route }: ScreenProps<'RenameChecklist'>): ReactNode {
  const { t } = useTranslation();
  const { checklistId } = route.params;
  const renameChecklist = useRenameChecklist();
  return (
    <Screen title={t('checklists.renameTitle')} backIcon="close">
      <QueryView query={useChecklists()}>
        {checklists => (
          <SingleFieldForm
            label={t('common.name')}
            schema={buildUniqueNameSchema(
              MAX_CHECKLIST_NAME_LENGTH,
              listOtherNames(checklists, checklistId),
            )}
            initialText={checklists.find(({ id }) => id === checklistId)?.name ?? ''}
            onSave={name => renameChecklist(checklistId, name)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
