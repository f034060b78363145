import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import type { UndoableImport } from '../../../database/backupStateRepository';
import { useToday } from '../../../hooks/useToday';
import { formatInstant } from '../backupText';

export function UndoNotice({
  operation,
  createdAt,
  onUndo,
}: UndoableImport & { onUndo(): void }): ReactNode {
  const { t } = useTranslation();
  const time = formatInstant(createdAt, useToday());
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
