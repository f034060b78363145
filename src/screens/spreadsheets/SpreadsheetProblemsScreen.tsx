import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenContent';
import { GroupedList } from '../../components/lists/GroupedList';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/tokens';
import type { ScreenProps } from '../routes';
import { describeProblem } from './spreadsheetText';

export function SpreadsheetProblemsScreen({
  navigation,
}: ScreenProps<'SpreadsheetProblems'>): ReactNode {
  const { t } = useTranslation();
  const { spreadsheetImport } = useStores();
  const [problems] = useState(spreadsheetImport.getState().problems);
  return (
    <Screen title={t('spreadsheets.problems.title')}>
      <GroupedList
        header={<Text color="secondaryText">{t('spreadsheets.problems.hint')}</Text>}
        sections={[{ rows: problems }]}
        getKey={({ source }) => `${source.sheetName}/${source.rowNumber}`}
        renderRow={problem => <Text style={styles.row}>{describeProblem(problem)}</Text>}
      />
      <ScreenFooter>
        <Button variant="outlined" label={t('common.done')} onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
