import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { formatList } from '../../../i18n/format';
import type { MergePreview } from '../../../services/backup/previewImport';

export function MergeWarnings({
  preview: { otherVesselNames, isDatedAhead, unitConflicts },
}: {
  preview: MergePreview;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {otherVesselNames.length > 0 && (
        <Notice
          tone="warning"
          icon="ferry"
          title={t('backup.merge.otherVesselTitle')}
          body={t('backup.merge.otherVesselBody', { vesselNames: formatList(otherVesselNames) })}
        />
      )}
      {isDatedAhead && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={t('backup.merge.datedAheadTitle')}
          body={t('backup.merge.datedAheadBody')}
        />
      )}
      {unitConflicts.length > 0 && (
        <Notice
          tone="warning"
          icon="scale-balance"
          title={t('backup.merge.unitConflictTitle')}
          body={unitConflicts
            .map(conflict => t('backup.merge.unitConflict', { ...conflict }))
            .join('\n')}
        />
      )}
    </>
  );
}
