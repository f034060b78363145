import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { ChoiceChips } from '../../../components/controls/ChoiceChips';
import { SwitchRow } from '../../../components/controls/ToggleRows';
import { CraftSelector } from '../../../components/craft/CraftSelector';
import { Card, ListCard } from '../../../components/layout/Card';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { listOccupiedSides } from '../../../domain/craft/craftForm';
import { formatFileSize, joinDetails } from '../../../i18n/format';
import type { BackupOverview } from '../../../services/backup/backupOverview';
import type { ExportScope, ExportSelection } from '../exportSelection';

interface ExportOptionCardsProps {
  overview: BackupOverview;
  selection: ExportSelection;
  onChange(selection: ExportSelection): void;
}

export function ExportOptionCards({
  overview: { craftSizes, checklistCount, checklistSizeBytes },
  selection,
  onChange,
}: ExportOptionCardsProps): ReactNode {
  const { t } = useTranslation();
  const craftList = craftSizes.map(({ craft }) => craft);
  const sides = listOccupiedSides(craftList);
  const scopes: ExportScope[] = ['ALL', ...(sides.length > 1 ? sides : []), 'CHOSEN'];

  return (
    <>
      <SectionHeading title={t('backup.export.heading')} />
      <Card>
        <ChoiceChips
          options={craftList.length > 1 ? scopes : ['ALL']}
          value={selection.scope}
          getLabel={scope => t(`backup.export.scopes.${scope}`)}
          onChange={scope => onChange({ ...selection, scope })}
        />
        <Caption>{t('backup.export.hint')}</Caption>
      </Card>
      {selection.scope === 'CHOSEN' && (
        <Card>
          <CraftSelector
            title={t('craft.title')}
            craftList={craftList}
            selectedIds={selection.chosenIds}
            onChange={chosenIds => onChange({ ...selection, chosenIds })}
          />
        </Card>
      )}
      {checklistCount > 0 && (
        <ListCard>
          <SwitchRow
            icon="file-document-outline"
            title={t('backup.export.includeChecklists')}
            subtitle={joinDetails([
              t('backup.export.pdfCount', { count: checklistCount }),
              formatFileSize(checklistSizeBytes),
            ])}
            value={selection.includesChecklists}
            onChange={includesChecklists => onChange({ ...selection, includesChecklists })}
          />
        </ListCard>
      )}
    </>
  );
}
