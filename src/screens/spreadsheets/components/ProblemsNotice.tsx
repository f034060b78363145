import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import type { RowProblem } from '../../../domain/spreadsheets/rowProblems';
import { useStores } from '../../../hooks/useStores';
import { describeProblem } from '../spreadsheetText';

const MAX_LINE_COUNT = 3;

export function ProblemsNotice({ problems }: { problems: readonly RowProblem[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spreadsheetImport } = useStores();
  const count = problems.length;

  function showAll(): void {
    spreadsheetImport.setState({ problems });
    navigation.navigate('SpreadsheetProblems');
  }

  return (
    count > 0 && (
      <Notice
        tone="warning"
        icon="alert-outline"
        title={t('spreadsheets.problems.count', { count })}
        body={problems.slice(0, MAX_LINE_COUNT).map(describeProblem).join('\n')}
        actions={
          count > MAX_LINE_COUNT
            ? [{ label: t('spreadsheets.problems.showAll', { count }), onPress: showAll }]
            : []
        }
      />
    )
  );
}
