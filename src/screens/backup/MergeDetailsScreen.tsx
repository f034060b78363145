import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenContent';
import { GroupedList } from '../../components/lists/GroupedList';
import { useMergePreview } from '../../hooks/useBackupImport';
import { SPACING } from '../../theme/tokens';
import { listIds } from '../../utils/collections';
import type { ScreenProps } from '../routes';
import { PreviewView } from './components/BackupProgressView';
import { DecisionChips } from './components/DecisionChips';
import { MergeListRow } from './components/MergeListRow';

/** Shows one list of the merge review in full. */
export function MergeDetailsScreen({ navigation, route }: ScreenProps<'MergeDetails'>): ReactNode {
  const { t } = useTranslation();
  const { listName } = route.params;
  return (
    <Screen title={t(`backup.merge.listTitles.${listName}`)}>
      <PreviewView query={useMergePreview()}>
        {summary => (
          <GroupedList
            sections={[{ rows: [...summary[listName].keys()] }]}
            getKey={String}
            renderRow={index => (
              <View style={styles.row}>
                <MergeListRow listName={listName} summary={summary} index={index} />
              </View>
            )}
            header={
              listName === 'deletedRecords' && (
                <DecisionChips ids={listIds(summary.deletedRecords)} />
              )
            }
          />
        )}
      </PreviewView>
      <ScreenFooter>
        <Button
          variant="outlined"
          label={t('backup.merge.backToReview')}
          onPress={navigation.goBack}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
