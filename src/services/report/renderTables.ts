import type { CraftOverview } from '../../domain/craftOverview';
import { formatDate } from '../../domain/dates';
import type { DueInspection } from '../../domain/dueInspections';
import type { GearLevel, GearStatus } from '../../domain/gearStatus';
import type { CraftSection, LogRecord } from '../../domain/reportModel';
import { describeGearStatus, describeInspectionKinds } from '../../i18n/descriptions';
import { t } from '../../i18n/i18n';
import { countWhere } from '../../utils/collections';
import {
  renderBlocks,
  renderHeading,
  renderStatus,
  renderTable,
  type StatusMark,
  type TableColumn,
} from '../pdf/blocks';
import { safeHtml, type Html, type HtmlContent } from '../pdf/html';

const GEAR_MARKS: Record<Exclude<GearLevel, 'OK'>, StatusMark> = {
  EXPIRED: 'alert',
  DUE: 'clock',
  SHORT: 'arrow',
  NO_DATE: 'square',
};

function renderLastDate(inspection: DueInspection): string {
  const lastInspectedAt = inspection.state !== 'NO_RECORD' && inspection.lastInspectedAt;
  return lastInspectedAt ? formatDate(lastInspectedAt) : t('inspections.noRecord');
}

function renderDueDate(inspection: DueInspection): HtmlContent {
  switch (inspection.state) {
    case 'NO_RECORD':
      return renderStatus('square', t('inspections.noRecord'));
    case 'OVERDUE':
      return renderStatus('alert', t('pdf.overdue', { date: formatDate(inspection.dueAt) }));
    case 'DUE_TODAY':
      return renderStatus('clock', t('pdf.dueToday', { date: formatDate(inspection.dueAt) }));
    case 'UPCOMING':
      return formatDate(inspection.dueAt);
  }
}

function renderActiveCount({ activeDefects }: CraftSection): HtmlContent {
  const count = countWhere(activeDefects, ({ defect }) => defect.isCritical);
  return [
    activeDefects.length,
    count > 0 && safeHtml` <b class="danger">(${t('pdf.criticalCount', { count })})</b>`,
  ];
}

function renderGearStatus(status: GearStatus): HtmlContent {
  const label = describeGearStatus(status);
  return status.level === 'OK' ? label : renderStatus(GEAR_MARKS[status.level], label);
}

export function renderSummary(sections: readonly CraftSection[], hasOnlyDefects: boolean): Html[] {
  const craftColumn: TableColumn<CraftSection> = {
    title: t('craft.title'),
    renderCell: ({ overview: { craft } }) =>
      safeHtml`<b>${craft.name}</b> ${t(`craft.sides.${craft.side}`)}`,
  };
  const inspectionColumns: TableColumn<CraftSection>[] = [
    {
      title: t('pdf.columns.lastInspection'),
      widthPercent: 14,
      renderCell: ({ overview }) => renderLastDate(overview.routineInspection),
    },
    {
      title: t('home.nextInspection'),
      widthPercent: 22,
      renderCell: ({ overview }) => renderDueDate(overview.routineInspection),
    },
  ];
  const defectColumns: TableColumn<CraftSection>[] = [
    { title: t('home.activeDefects'), widthPercent: 14, renderCell: renderActiveCount },
    {
      title: t('pdf.columns.oldest'),
      widthPercent: 10,
      renderCell: ({ activeDefects: [oldest] }) =>
        oldest ? t('common.dayCount', { count: oldest.ageDays }) : '',
    },
  ];
  const gearColumns: TableColumn<CraftSection>[] = [
    {
      title: t('pdf.columns.expired'),
      widthPercent: 8,
      renderCell: ({ overview }) => overview.gearCounts.expiredCount,
    },
    {
      title: t('pdf.columns.due'),
      widthPercent: 6,
      renderCell: ({ overview }) => overview.gearCounts.dueCount,
    },
    {
      title: t('pdf.columns.short'),
      widthPercent: 7,
      renderCell: ({ overview }) => overview.gearCounts.shortCount,
    },
  ];
  const columns = hasOnlyDefects
    ? defectColumns
    : [...inspectionColumns, ...defectColumns, ...gearColumns];
  return renderTable(t('pdf.summary'), [craftColumn, ...columns], sections);
}

export function renderGearTable(
  title: string,
  rows: NonNullable<CraftSection['gearRows']>,
): Html[] {
  return renderTable(
    title,
    [
      { title: t('gear.item'), renderCell: ({ line }) => line.name },
      {
        title: t('pdf.columns.onBoard'),
        widthPercent: 10,
        renderCell: ({ line }) => line.quantity,
      },
      {
        title: t('pdf.columns.required'),
        widthPercent: 15,
        renderCell: ({ line, status }) => `${status.requiredQty} ${line.unit}`,
      },
      {
        title: t('gear.earliestExpiry'),
        widthPercent: 15,
        renderCell: ({ line }) => line.expiresAt && formatDate(line.expiresAt),
      },
      {
        title: t('pdf.columns.status'),
        widthPercent: 28,
        renderCell: ({ status }) => renderGearStatus(status),
      },
    ],
    rows,
  );
}

export function renderScheduleTable(
  title: string,
  { routineInspection, scheduledInspections }: CraftOverview,
): Html[] {
  return renderTable(
    title,
    [
      {
        title: t('inspections.form.kinds'),
        renderCell: ({ kind }) => t(`inspections.kinds.${kind}`),
      },
      { title: t('pdf.columns.lastDone'), widthPercent: 40, renderCell: renderLastDate },
      { title: t('pdf.columns.nextDue'), widthPercent: 28, renderCell: renderDueDate },
    ],
    [routineInspection, ...scheduledInspections],
  );
}

function renderLogNotes({ isSkipped, notes }: LogRecord): HtmlContent {
  return [
    isSkipped && [renderStatus('alert', t('inspections.notDone')), ': '],
    safeHtml`<span class="multiline">${notes}</span>`,
  ];
}

export function renderInspectionLog(title: string, records: readonly LogRecord[]): Html[] {
  if (records.length === 0) {
    return renderBlocks(renderHeading(title), [t('pdf.emptyLog')]);
  }
  return renderTable(
    title,
    [
      {
        title: t('inspections.form.date'),
        widthPercent: 13,
        renderCell: record => formatDate(record.inspectedAt),
      },
      {
        title: t('inspections.form.kinds'),
        widthPercent: 16,
        renderCell: record => describeInspectionKinds(record.inspectionKinds),
      },
      {
        title: t('pdf.columns.inspector'),
        widthPercent: 13,
        renderCell: record => record.inspectorName,
      },
      { title: t('common.notes'), renderCell: renderLogNotes },
    ],
    records,
  );
}
