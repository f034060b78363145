import { useNavigation } from '@react-navigation/native';
import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { QueryView } from '../../../components/feedback/QueryView';
import { ScreenContent } from '../../../components/layout/ScreenContent';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import {
  listProblems,
  type ParsedTable,
  type RowProgress,
} from '../../../domain/spreadsheets/parseRows';
import {
  findCurrentTableIndex,
  listRowsByPriority,
  listTableConflicts,
  type CurrentTableIndexes,
} from '../../../domain/spreadsheets/tableConflicts';
import { useParsedTables } from '../../../hooks/useSpreadsheets';
import { useStores } from '../../../hooks/useStores';
import type { OpenedSpreadsheet } from '../../../services/spreadsheets/importSpreadsheet';
import { formatSheetNames, getMappingBlocker } from '../spreadsheetText';
import { ConflictQuestionCard } from './ConflictQuestionCard';
import { ProblemsNotice } from './ProblemsNotice';
import { RowProgressView } from './RowProgressView';
import { TableSection } from './TableSection';

export function MappingForm({ spreadsheet }: { spreadsheet: OpenedSpreadsheet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spreadsheetImport } = useStores();
  const [tables, setTables] = useState(spreadsheet.tables);
  const [progress, setProgress] = useState<RowProgress>();
  const query = useParsedTables(tables, setProgress);
  const conflicts = useMemo(() => listTableConflicts(query.data ?? []), [query.data]);
  const [currentTableIndexes, setCurrentTableIndexes] = useState<CurrentTableIndexes>({});
  const fileName = spreadsheet.fileName || t('spreadsheets.unnamedFile');
  const hasOneTable = tables.length === 1;

  function openReview(parsedTables: readonly ParsedTable[]): void {
    spreadsheetImport.setState({ rows: listRowsByPriority(parsedTables, currentTableIndexes) });
    navigation.navigate('SpreadsheetReview');
  }

  function renderFooter(parsedTables: readonly ParsedTable[]): ReactNode {
    const hasOpenConflict = conflicts.some(
      conflict => findCurrentTableIndex(conflict, currentTableIndexes) === null,
    );
    const blocker = getMappingBlocker(tables, parsedTables, hasOpenConflict);
    return (
      <>
        {blocker !== null && (
          <Caption align="center" aria-live="polite">
            {blocker}
          </Caption>
        )}
        <Button
          label={t('spreadsheets.mapping.review')}
          isDisabled={blocker !== null || query.isPlaceholderData}
          onPress={() => openReview(parsedTables)}
        />
      </>
    );
  }

  if (query.isPending) {
    return <RowProgressView step="CHECKING" progress={progress} />;
  }
  return (
    <QueryView query={query}>
      {parsedTables => (
        <ScreenContent footer={renderFooter(parsedTables)}>
          {!hasOneTable && <SectionHeading title={fileName} />}
          {conflicts.map(conflict => (
            <ConflictQuestionCard
              key={conflict.kind}
              tables={tables}
              conflict={conflict}
              answers={currentTableIndexes}
              onChange={setCurrentTableIndexes}
            />
          ))}
          {tables.map((table, index) => (
            <Fragment key={table.sheets[0].name}>
              <TableSection
                title={hasOneTable ? fileName : formatSheetNames(table)}
                table={table}
                isOnlyTable={hasOneTable}
                parsedTable={parsedTables[index]}
                onChange={changedTable =>
                  setTables(tables.map(other => (other === table ? changedTable : other)))
                }
              />
              <ProblemsNotice problems={listProblems(parsedTables[index].rows)} />
            </Fragment>
          ))}
        </ScreenContent>
      )}
    </QueryView>
  );
}
