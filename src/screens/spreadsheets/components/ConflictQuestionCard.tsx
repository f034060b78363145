import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { ChoiceChips } from '../../../components/controls/ChoiceChips';
import { Card } from '../../../components/layout/Card';
import type { SheetTable } from '../../../domain/spreadsheets/sheetTables';
import {
  findCurrentTableIndex,
  type CurrentTableIndexes,
  type TableConflict,
} from '../../../domain/spreadsheets/tableConflicts';
import { formatSheetNames } from '../spreadsheetText';

interface ConflictQuestionCardProps {
  tables: readonly SheetTable[];
  conflict: TableConflict;
  answers: CurrentTableIndexes;
  onChange(answers: CurrentTableIndexes): void;
}

/** Asks which of the sheets that disagree is the current one. */
export function ConflictQuestionCard({
  tables,
  conflict,
  answers,
  onChange,
}: ConflictQuestionCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t(`spreadsheets.mapping.conflictQuestions.${conflict.kind}`)}>
      <ChoiceChips
        options={conflict.tableIndexes}
        value={findCurrentTableIndex(conflict, answers)}
        getLabel={index => formatSheetNames(tables[index])}
        onChange={index => onChange({ ...answers, [conflict.kind]: index })}
      />
      <Caption>{t('spreadsheets.mapping.conflictHint')}</Caption>
    </Card>
  );
}
