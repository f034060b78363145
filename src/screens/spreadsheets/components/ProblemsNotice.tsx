import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { isSkipped, type RowProblem } from '../../../domain/spreadsheets/rowProblems';
import { useStores } from '../../../hooks/useStores';
import { describeProblem } from '../spreadsheetText';

const MAX_LINE_COUNT = 3;

const NOTICE_VARIANTS = {
  unreadable: { titleKey: 'spreadsheets.problems.count', icon: 'alert-outline', tone: 'warning' },
  skipped: {
    titleKey: 'spreadsheets.problems.skippedCount',
    icon: 'information-outline',
    tone: undefined,
  },
} as const;

interface ProblemsProps {
  problems: readonly RowProblem[];
}

function ProblemGroupNotice({
  problems,
  variant,
}: ProblemsProps & { variant: keyof typeof NOTICE_VARIANTS }): ReactNode {
  const { titleKey, icon, tone } = NOTICE_VARIANTS[variant];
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
        tone={tone}
        icon={icon}
        title={t(titleKey, { count })}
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

/** Lists the skipped rows apart, so that a workbook's many headings hide no mistake. */
export function ProblemsNotice({ problems }: ProblemsProps): ReactNode {
  const [skippedProblems, otherProblems] = partition(problems, isSkipped);
  return (
    <>
      <ProblemGroupNotice variant="unreadable" problems={otherProblems} />
      <ProblemGroupNotice variant="skipped" problems={skippedProblems} />
    </>
  );
}
