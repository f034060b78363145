import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Screen } from '../../components/Screen';
import { useMergePreview } from '../../hooks/useBackupImport';
import type { ScreenProps } from '../../types/routes';
import { listIds } from '../../utils/collections';
import { PreviewView } from './components/BackupProgressView';
import { DecisionChips } from './components/DecisionChips';
import { MergeListRow } from './components/MergeListRow';

/** Shows one list of the merge review in full. */
export function MergeDetailsScreen({ route }: ScreenProps<'MergeDetails'>): ReactNode {
  const { t } = useTranslation();
  const { listName } = route.params;
  return (
    <Screen title={t(`backup.merge.listTitles.${listName}`)}>
      <PreviewView query={useMergePreview()}>
        {summary => (
          <CardList
            items={[...summary[listName].keys()]}
            getKey={String}
            renderCard={index => (
              <Card>
                <MergeListRow listName={listName} summary={summary} index={index} />
              </Card>
            )}
            topSpacing={listName === 'deletedRecords' ? 'lg' : 'xs'}
            header={
              listName === 'deletedRecords' && (
                <DecisionChips ids={listIds(summary.deletedRecords)} />
              )
            }
          />
        )}
      </PreviewView>
    </Screen>
  );
}
