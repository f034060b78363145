import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';

export function RestoredDraftNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="pencil-outline"
      title={t('defects.draft.restoredTitle')}
      body={t('defects.draft.restoredBody')}
    />
  );
}
