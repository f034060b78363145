import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/content/Text';
import { Card } from '../../../components/layout/Card';
import { formatCraftNames } from '../backupText';
import { DecisionChips } from './DecisionChips';
import type { MergeCardProps } from './MergeCardProps';

/** Asks about each craft that was deleted on this device and is still in the file. */
export function DeletedCraftCards({
  preview: { deletedCraft, craftList },
  decisions,
}: MergeCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {deletedCraft.length > 1 && (
        <Card title={t('backup.merge.deletedCraftCount', { count: deletedCraft.length })}>
          <DecisionChips ids={deletedCraft.map(({ craft }) => craft.id)} decisions={decisions} />
        </Card>
      )}
      {deletedCraft.map(({ craft, activeDefectCount, isRecreated }) => {
        const textGroup = isRecreated ? 'recreatedCraft' : 'deletedCraft';
        const name = formatCraftNames([craft], craftList);
        return (
          <Card key={craft.id} title={t(`backup.merge.${textGroup}Title`, { name })}>
            <Text color="secondaryText">
              {t(`backup.merge.${textGroup}Body`, { count: activeDefectCount })}
            </Text>
            <DecisionChips ids={[craft.id]} decisions={decisions} />
          </Card>
        );
      })}
    </>
  );
}
