import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import type { UndoableImport } from '../../../domain/backup/exportStatus';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { formatInstant } from '../backupText';

export function UndoNotice({
  operation,
  createdAt,
  onUndo,
}: UndoableImport & { onUndo(): void }): ReactNode {
  const { t } = useTranslation();
  const time = formatInstant(createdAt, useLocalDay());
  return (
    <Notice
      tone="success"
      icon="check-circle-outline"
      title={t(`backup.undo.titles.${operation}`, { time })}
      body={t('backup.undo.body')}
      actions={[{ label: t('common.undo'), onPress: onUndo }]}
    />
  );
}
