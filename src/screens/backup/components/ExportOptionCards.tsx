import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { ChoiceChips } from '../../../components/controls/ChoiceChips';
import { SwitchRow } from '../../../components/controls/ToggleRows';
import { CraftSelector } from '../../../components/craft/CraftSelector';
import { Field } from '../../../components/forms/Field';
import { Card, ListCard } from '../../../components/layout/Card';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { FILE_SCOPES } from '../../../domain/backup/fileScope';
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
  overview: { craftSizes, checklists },
  selection,
  onChange,
}: ExportOptionCardsProps): ReactNode {
  const { t } = useTranslation();
  const craftList = craftSizes.map(({ craft }) => craft);
  const sides = listOccupiedSides(craftList);
  const scopes: ExportScope[] = ['ALL', ...(sides.length > 1 ? sides : []), 'CHOSEN'];
  const { count: checklistCount, sizeBytes: checklistSizeBytes } = checklists[selection.fileScope];

  return (
    <>
      <SectionHeading title={t('backup.export.heading')} />
      <Card>
        {craftList.length > 1 && (
          <Field label={t('backup.export.craft')}>
            <ChoiceChips
              options={scopes}
              value={selection.scope}
              getLabel={scope => t(`backup.export.scopes.${scope}`)}
              onChange={scope => onChange({ ...selection, scope })}
            />
          </Field>
        )}
        <Field label={t('backup.export.photos')}>
          <ChoiceChips
            options={FILE_SCOPES}
            value={selection.fileScope}
            getLabel={fileScope => t(`backup.export.fileScopes.${fileScope}`)}
            onChange={fileScope => onChange({ ...selection, fileScope })}
          />
        </Field>
        <Caption>{t(`backup.export.hints.${selection.fileScope}`)}</Caption>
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
