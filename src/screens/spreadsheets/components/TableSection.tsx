import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { ChoiceChips } from '../../../components/controls/ChoiceChips';
import { Card, ListCard } from '../../../components/layout/Card';
import { LinkRow, ListRow } from '../../../components/lists/ListRow';
import type { DateQuestion } from '../../../domain/spreadsheets/columnReaders';
import { SHEET_KINDS } from '../../../domain/spreadsheets/columns';
import { createTable } from '../../../domain/spreadsheets/detectTables';
import { DATE_ORDERS, parseDate } from '../../../domain/spreadsheets/parseDate';
import type { ParsedTable } from '../../../domain/spreadsheets/parseRows';
import { formatDate } from '../../../domain/time/dates';
import { describeTable, getColumnTitle, getSkippedTexts } from '../spreadsheetText';
import { ColumnsCard, type TableEditorProps } from './ColumnsCard';
import { OptionDialog } from './OptionDialog';

function DateQuestionCard({
  table,
  question: { columnName, columnIndex, ambiguousText, storedDate },
  onChange,
}: TableEditorProps & { question: DateQuestion }): ReactNode {
  const { t } = useTranslation();
  const readings = parseDate(ambiguousText);
  const header = getColumnTitle(table, columnIndex);
  const title = storedDate
    ? t('spreadsheets.mapping.swapQuestion', { date: formatDate(storedDate, 'dayFullMonth') })
    : t('spreadsheets.mapping.dateQuestion', { text: ambiguousText });
  return (
    <Card title={title}>
      <ChoiceChips
        options={DATE_ORDERS}
        value={table.dateOrders[columnName] ?? null}
        getLabel={order => formatDate(readings[order] ?? '', 'dayFullMonth')}
        onChange={order =>
          onChange({ ...table, dateOrders: { ...table.dateOrders, [columnName]: order } })
        }
      />
      <Caption>
        {t(`spreadsheets.mapping.${storedDate ? 'swapHint' : 'dateQuestionHint'}`, { header })}
      </Caption>
    </Card>
  );
}

/** Shows how one table is read, and lets the user change that. */
export function TableSection({
  title,
  parsedTable,
  isOnlyTable,
  ...props
}: TableEditorProps & {
  title: string;
  parsedTable: ParsedTable;
  isOnlyTable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { table, onChange } = props;
  const subtitle = useMemo(() => describeTable(table, parsedTable.rows), [table, parsedTable]);
  const skippedTexts = useMemo(() => getSkippedTexts(parsedTable.rows), [parsedTable]);
  if (isOnlyTable && table.kind === null) {
    return (
      <>
        <ListCard>
          <ListRow icon="file-table-outline" title={title} />
        </ListCard>
        <Card title={t('spreadsheets.mapping.kindQuestion')}>
          <ChoiceChips
            options={SHEET_KINDS}
            value={null}
            getLabel={kind => t(`spreadsheets.kinds.${kind}`)}
            onChange={kind => onChange(createTable(table.sheets, kind))}
          />
          <Caption>{t('spreadsheets.mapping.unknownHeaders')}</Caption>
        </Card>
      </>
    );
  }
  return (
    <>
      <ListCard>
        <LinkRow
          icon={table.kind ? 'file-table-outline' : 'table-off'}
          title={title}
          subtitle={subtitle}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {table.kind && <ColumnsCard kind={table.kind} skippedTexts={skippedTexts} {...props} />}
      {parsedTable.dateQuestions.map(question => (
        <DateQuestionCard key={question.columnName} question={question} {...props} />
      ))}
      {isOpen && (
        <OptionDialog
          title={t('spreadsheets.mapping.kindQuestion')}
          options={[...SHEET_KINDS, ...(isOnlyTable ? [] : [null])].map(kind => ({
            value: kind,
            title: t(kind ? `spreadsheets.kinds.${kind}` : 'spreadsheets.mapping.leaveOut'),
          }))}
          value={table.kind}
          onChange={kind => onChange(createTable(table.sheets, kind))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
