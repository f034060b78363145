import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import type { RecoveryOptions } from '../../../domain/recovery/recoveryViews';
import type { LocalDay } from '../../../domain/time/localTime';
import { joinDetails } from '../../../i18n/format';
import { formatInstant } from '../../backup/backupText';

interface AutomaticCopyCardProps extends Pick<RecoveryOptions, 'copy'> {
  localDay: LocalDay;
}

export function AutomaticCopyCard({ copy, localDay }: AutomaticCopyCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {copy ? (
        <ListRow
          icon="history"
          title={t('recovery.copy')}
          subtitle={joinDetails([
            upperFirst(formatInstant(copy.createdAt, localDay)),
            t('common.craftCount', { count: copy.craftCount }),
            t('common.defectCount', { count: copy.defectCount }),
          ])}
        />
      ) : (
        <ListRow icon="history" title={t('recovery.noCopy')} subtitle={t('recovery.noCopyHint')} />
      )}
    </ListCard>
  );
}
