import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { ListCard } from '../../../components/layout/Card';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { LinkRow } from '../../../components/lists/ListRow';
import { useAction } from '../../../hooks/useAction';
import { useExportSpreadsheet } from '../../../hooks/useSpreadsheets';

/** The spreadsheet rows of the Backup screen. */
export function SpreadsheetSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportSpreadsheet = useExportSpreadsheet();
  const { runTask, isPending } = useAction();
  return (
    <>
      <SectionHeading title={t('spreadsheets.heading')} />
      <ListCard>
        <LinkRow
          icon="file-import-outline"
          title={t('spreadsheets.import')}
          subtitle={t('spreadsheets.importHint')}
          onPress={() => navigation.navigate('SpreadsheetImport', {})}
        />
        <LinkRow
          icon="file-export-outline"
          title={t('spreadsheets.export')}
          subtitle={t(isPending ? 'spreadsheets.steps.WRITING' : 'spreadsheets.exportHint')}
          trailing={isPending ? <ActivityIndicator aria-hidden /> : undefined}
          onPress={() => runTask(exportSpreadsheet)}
        />
      </ListCard>
    </>
  );
}
