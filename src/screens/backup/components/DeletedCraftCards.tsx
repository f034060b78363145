import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/content/Text';
import { Card } from '../../../components/layout/Card';
import type { MergeSummary } from '../../../domain/merge/summarizeMerge';
import { formatCraftNames } from '../backupText';
import { DecisionChips } from './DecisionChips';

/** Asks about each craft that was deleted on this device and is still in the file. */
export function DeletedCraftCards({
  summary: { deletedCraft, craftList },
}: {
  summary: MergeSummary;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {deletedCraft.length > 1 && (
        <Card title={t('backup.merge.deletedCraftCount', { count: deletedCraft.length })}>
          <DecisionChips ids={deletedCraft.map(({ craft }) => craft.id)} />
        </Card>
      )}
      {deletedCraft.map(({ craft, activeDefectCount }) => (
        <Card
          key={craft.id}
          title={t('backup.merge.deletedCraftTitle', {
            name: formatCraftNames([craft], craftList),
          })}
        >
          <Text color="secondaryText">
            {t('backup.merge.deletedCraftBody', { count: activeDefectCount })}
          </Text>
          <DecisionChips ids={[craft.id]} />
        </Card>
      ))}
    </>
  );
}
