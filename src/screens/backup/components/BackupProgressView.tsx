import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressView } from '../../../components/feedback/ProgressView';
import { QueryView } from '../../../components/feedback/QueryView';
import type { BackupProgress } from '../../../services/backup/backupProgress';

export function BackupProgressView({
  progress: { step, files },
}: {
  progress: BackupProgress;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ProgressView
      title={t(`backup.steps.${step}`)}
      detail={files && t('backup.fileProgress', files)}
      fraction={files && files.doneCount / files.totalCount}
    />
  );
}

/** A `QueryView` that names its step while it loads, because a comparison can take a second. */
export function PreviewView<Data>(props: ComponentProps<typeof QueryView<Data>>): ReactNode {
  return props.query.isPending ? (
    <BackupProgressView progress={{ step: 'COMPARING' }} />
  ) : (
    <QueryView {...props} />
  );
}
