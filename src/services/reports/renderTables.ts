import type { GearCell } from '../../domain/gear/gearMatrix';
import type { GearLevel, GearStatus } from '../../domain/gear/gearStatus';
import type { DueInspection, InspectionLogEntry } from '../../domain/inspections/dueInspections';
import type { CraftSection, UntrackedInspection } from '../../domain/reports/reportModel';
import { sortByName } from '../../domain/text/names';
import { formatDate } from '../../domain/time/dates';
import { describeGearStatus } from '../../i18n/gearText';
import { t } from '../../i18n/i18n';
import { describeInspectionKinds } from '../../i18n/inspectionText';
import {
  renderBlocks,
  renderHeading,
  renderStatus,
  renderTable,
  type StatusMark,
} from '../pdf/blocks';
import { safeHtml, type Html, type HtmlContent } from '../pdf/html';

const GEAR_MARKS: Record<Exclude<GearLevel, 'OK'>, StatusMark> = {
  EXPIRED: 'alert',
  DUE: 'clock',
  SHORT: 'arrow',
  NOT_COUNTED: 'square',
  NO_DATE: 'square',
};

export function renderLastDate(inspection: DueInspection | UntrackedInspection): string {
  const lastInspectedAt = inspection.state !== 'NO_RECORD' && inspection.lastInspectedAt;
  return lastInspectedAt ? formatDate(lastInspectedAt) : t('inspections.noRecord');
}

export function renderDueDate(inspection: DueInspection | UntrackedInspection): HtmlContent {
  switch (inspection.state) {
    case 'UNTRACKED':
      return t('pdf.untracked');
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

function renderGearStatus(status: GearStatus): HtmlContent {
  const label = describeGearStatus(status);
  return status.level === 'OK' ? label : renderStatus(GEAR_MARKS[status.level], label);
}

export function renderGearTable(title: string, cells: readonly GearCell[]): Html[] {
  if (cells.length === 0) {
    return renderBlocks(renderHeading(title), [t('pdf.noGear')]);
  }
  const rows = sortByName(cells.map(cell => ({ ...cell, name: cell.entry.name })));
  return renderTable(
    title,
    [
      { title: t('gear.item'), renderCell: ({ name }) => name },
      {
        title: t('pdf.columns.onBoard'),
        widthPercent: 10,
        renderCell: ({ entry }) => entry.quantity,
      },
      {
        title: t('pdf.columns.required'),
        widthPercent: 10,
        renderCell: ({ status }) => status.requiredQty,
      },
      { title: t('gear.unit'), widthPercent: 10, renderCell: ({ entry }) => entry.unit },
      {
        title: t('gear.earliestExpiry'),
        widthPercent: 15,
        renderCell: ({ entry }) => entry.expiresAt && formatDate(entry.expiresAt),
      },
      {
        title: t('pdf.columns.status'),
        widthPercent: 24,
        renderCell: ({ status }) => renderGearStatus(status),
      },
    ],
    rows,
  );
}

export function renderScheduleTable(
  title: string,
  { overview, untrackedInspections }: CraftSection,
): Html[] {
  const otherInspections = [...overview.scheduledInspections, ...untrackedInspections];
  // The summary already gives the dates of the routine inspection.
  if (otherInspections.length === 0) {
    return [];
  }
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
    [overview.routineInspection, ...otherInspections],
  );
}

function renderLogNotes({ isSkipped, notes }: InspectionLogEntry): HtmlContent {
  return [
    isSkipped && [renderStatus('alert', t('inspections.notDone')), ': '],
    safeHtml`<span class="multiline">${notes}</span>`,
  ];
}

export function renderInspectionLog(title: string, records: readonly InspectionLogEntry[]): Html[] {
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
