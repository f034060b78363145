import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OverflowMenu } from '../../components/controls/OverflowMenu';
import { useConfirmation } from '../../components/feedback/ConfirmProvider';
import { showSuccessToast } from '../../components/feedback/Toast';
import { ListCard } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Layout';
import { LinkRow } from '../../components/lists/ListRow';
import type { NamedChecklist } from '../../domain/checklists/checklistNames';
import { formatDate } from '../../domain/time/dates';
import { toLocalDate } from '../../domain/time/localTime';
import { useAction } from '../../hooks/useAction';
import { useDeleteChecklist } from '../../hooks/useChecklists';
import { useLocalDay } from '../../hooks/useLocalDay';
import { formatFileSize, joinDetails } from '../../i18n/format';
import { SPACING } from '../../theme/tokens';

export function ChecklistCard({
  checklist: { id: checklistId, name, sizeBytes, importedAt },
}: {
  checklist: NamedChecklist;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useLocalDay();
  const requestConfirmation = useConfirmation();
  const deleteChecklist = useDeleteChecklist();
  const { runTask } = useAction();
  const subtitle = joinDetails([
    formatFileSize(sizeBytes),
    t('checklists.importedOn', { date: formatDate(toLocalDate(importedAt, timeZone)) }),
  ]);

  async function confirmDelete(): Promise<void> {
    if (
      await requestConfirmation({
        title: t('common.deleteQuestion', { name }),
        body: t('checklists.deleteBody'),
        confirmLabel: t('common.delete'),
      })
    ) {
      await deleteChecklist(checklistId);
      showSuccessToast(t('common.deleted', { name }));
    }
  }

  return (
    <ListCard>
      <Row style={styles.row}>
        <Column isFlexible>
          <LinkRow
            icon="file-pdf-box"
            title={name}
            subtitle={subtitle}
            trailing={false}
            onPress={() => navigation.navigate('ChecklistViewer', { checklistId })}
          />
        </Column>
        <OverflowMenu
          label={t('checklists.actions', { name })}
          items={[
            {
              label: t('checklists.rename'),
              icon: 'pencil-outline',
              onPress: () => navigation.navigate('RenameChecklist', { checklistId }),
            },
            {
              label: t('common.delete'),
              icon: 'trash-can-outline',
              onPress: () => runTask(confirmDelete),
            },
          ]}
        />
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
});
