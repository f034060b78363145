import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/content/Icon';
import { ListCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/lists/ListRow';
import {
  listImportedColumnNames,
  REQUIRED_COLUMN_NAMES,
  type ColumnName,
  type SheetKind,
} from '../../../domain/spreadsheets/columns';
import { listHeaderCandidates } from '../../../domain/spreadsheets/detectLayout';
import { moveHeader } from '../../../domain/spreadsheets/detectTables';
import {
  assignColumn,
  listFilledColumnIndexes,
  listSourceIndexes,
  type SheetTable,
} from '../../../domain/spreadsheets/sheetTables';
import { formatColumnSamples, getColumnTitle, shortenCellText } from '../spreadsheetText';
import { MappingRow } from './MappingRow';
import { OptionDialog } from './OptionDialog';

const MAX_HEADER_SAMPLE_COUNT = 4;

export interface TableEditorProps {
  table: SheetTable;
  onChange(table: SheetTable): void;
}

interface ColumnEditorProps extends TableEditorProps {
  skippedTexts: ReadonlySet<string>;
}

function ColumnRow({
  table,
  skippedTexts,
  columnName,
  isRequired,
  onChange,
}: ColumnEditorProps & { columnName: ColumnName; isRequired: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = t(`spreadsheets.columns.${columnName}`);
  const columnIndex = table.columnIndexes[columnName] ?? null;

  function listOptions(): { value: number | null; title: string; subtitle?: string }[] {
    const options = listSourceIndexes(table, columnName).map(index => ({
      value: index,
      title: getColumnTitle(table, index),
      subtitle: formatColumnSamples(table, index, skippedTexts),
    }));
    return isRequired
      ? options
      : [...options, { value: null, title: t('spreadsheets.mapping.noColumn') }];
  }

  const valueProps =
    columnIndex === null
      ? ({
          value: t(`spreadsheets.mapping.${isRequired ? 'chooseColumn' : 'noColumn'}`),
          valueColor: isRequired ? 'accent' : 'secondaryText',
        } as const)
      : {
          value: getColumnTitle(table, columnIndex),
          samples: formatColumnSamples(table, columnIndex, skippedTexts),
        };
  return (
    <>
      <MappingRow label={name} {...valueProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionDialog
          title={t('spreadsheets.mapping.columnQuestion', { name })}
          options={listOptions()}
          value={columnIndex}
          onChange={index => onChange(assignColumn(table, columnName, index))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function HeaderRow({ table, onChange }: TableEditorProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [sheet] = table.sheets;
  const getRowTitle = (index: number): string =>
    t('spreadsheets.mapping.row', { rowNumber: index + 1 });
  return (
    <>
      <MappingRow
        label={t('spreadsheets.mapping.headerRow')}
        value={getRowTitle(sheet.headerIndex)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={t('spreadsheets.mapping.headerQuestion')}
          options={listHeaderCandidates(sheet).map(index => ({
            value: index,
            title: getRowTitle(index),
            subtitle: sheet.rows[index]
              .filter(Boolean)
              .slice(0, MAX_HEADER_SAMPLE_COUNT)
              .map(shortenCellText)
              .join(', '),
          }))}
          value={sheet.headerIndex}
          onChange={index => onChange(moveHeader(table, index))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Lists the columns that are read or required. The others stay folded until they are asked for. */
export function ColumnsCard({
  kind,
  ...props
}: ColumnEditorProps & { kind: SheetKind }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { table } = props;
  const isRequired = (name: ColumnName): boolean => REQUIRED_COLUMN_NAMES[kind].includes(name);
  const [shownNames, foldedNames] = partition(
    listImportedColumnNames(kind),
    name => isRequired(name) || name in table.columnIndexes,
  );
  const headers = listFilledColumnIndexes(table)
    .filter(index => !Object.values(table.columnIndexes).includes(index))
    .map(index => getColumnTitle(table, index))
    .join(', ');

  return (
    <ListCard>
      {(isExpanded ? [...shownNames, ...foldedNames] : shownNames).map(name => (
        <ColumnRow key={name} columnName={name} isRequired={isRequired(name)} {...props} />
      ))}
      {isExpanded ? (
        <HeaderRow {...props} />
      ) : (
        <LinkRow
          title={t('spreadsheets.mapping.moreColumns')}
          subtitle={headers && t('spreadsheets.mapping.unusedColumns', { headers })}
          trailing={<Icon name="chevron-down" color="secondaryText" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}
