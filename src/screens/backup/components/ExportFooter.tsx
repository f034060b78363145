import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { Column } from '../../../components/layout/Layout';
import type { FileScope } from '../../../domain/backup/fileScope';
import { formatFileSize, joinDetails } from '../../../i18n/format';
import type { BackupOverview } from '../../../services/backup/backupOverview';
import type { ExportOptions } from '../../../services/backup/exportBackup';
import { isCraftSelected, type ExportSelection } from '../exportSelection';

interface ExportFooterProps {
  overview: BackupOverview;
  selection: ExportSelection;
  onExport(options: ExportOptions): void;
}

/** Shows the size of the selection beside the Export button. */
export function ExportFooter({ overview, selection, onExport }: ExportFooterProps): ReactNode {
  const { t } = useTranslation();
  const { scope, fileScope, includesChecklists } = selection;
  const craftSizes = overview.craftSizes.filter(({ craft }) => isCraftSelected(craft, selection));
  const craftIds = scope === 'ALL' ? null : craftSizes.map(({ craft }) => craft.id);
  const isEmpty = craftIds?.length === 0;

  function formatSize(sizedScope: FileScope): string {
    const craftBytes = sumBy(
      craftSizes,
      size => size.recordSizeBytes + size.photos[sizedScope].sizeBytes,
    );
    const checklistBytes = includesChecklists ? overview.checklists[sizedScope].sizeBytes : 0;
    return formatFileSize(craftBytes + checklistBytes);
  }
  const size = formatSize(fileScope);
  const fullSize = formatSize('ALL');
  const sizeText = t(size === fullSize ? 'backup.export.size' : 'backup.export.reducedSize', {
    size,
    fullSize,
  });

  return (
    <EqualColumns align="center">
      <Column>
        <Text variant="label">
          {joinDetails([
            t('common.craftCount', { count: craftSizes.length }),
            t('common.photoCount', {
              count: sumBy(craftSizes, size => size.photos[fileScope].count),
            }),
          ])}
        </Text>
        <Caption>{isEmpty ? t('validation.craftRequired') : sizeText}</Caption>
      </Column>
      <Button
        icon="export-variant"
        label={t('backup.export.action')}
        isDisabled={isEmpty}
        onPress={() => onExport({ craftIds, fileScope, includesChecklists })}
      />
    </EqualColumns>
  );
}
