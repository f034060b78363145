import { minBy, sumBy } from 'es-toolkit';
import { listInspections, type CraftOverview } from '../../domain/craft/craftOverview';
import { getDefectAgeDays } from '../../domain/defects/defectAge';
import type { CraftSection } from '../../domain/reports/reportModel';
import { formatCompactDate } from '../../domain/time/dates';
import { t } from '../../i18n/i18n';
import { getKindLabel } from '../../i18n/inspectionText';
import type { StatusTone } from '../../theme/colors';
import type { CalendarDate } from '../../types/entities';
import { countWhere } from '../../utils/collections';
import { renderStatus, renderTable } from '../pdf/blocks';
import { joinContent, safeHtml, type Html, type HtmlContent } from '../pdf/html';
import { describeSide } from './renderFrame';
import { describeCountDates } from './renderGear';
import type { ReportContext } from './reportContext';

interface Figure {
  key: 'active' | 'critical' | 'overdue' | 'expired' | 'short';
  /** Applies to a count above 0. */
  tone: StatusTone | null;
  getCount(overview: CraftOverview): number;
}

const FIGURES: Figure[] = [
  { key: 'active', tone: null, getCount: overview => overview.activeDefectCount },
  { key: 'critical', tone: 'danger', getCount: overview => overview.criticalDefectCount },
  {
    key: 'overdue',
    tone: 'danger',
    getCount: overview => countWhere(listInspections(overview), ({ state }) => state === 'OVERDUE'),
  },
  { key: 'expired', tone: 'danger', getCount: overview => overview.gearCounts.expiredCount },
  { key: 'short', tone: 'neutral', getCount: overview => overview.gearCounts.shortCount },
];

export function renderFigures({ sections }: ReportContext): Html {
  const figures = FIGURES.map(({ key, tone, getCount }) => {
    const count = sumBy(sections, ({ overview }) => getCount(overview));
    const label = t(`pdf.figures.${key}`, { count });
    return safeHtml`<div><b class="${count > 0 && tone}">${count}</b>${label}</div>`;
  });
  return safeHtml`<div class="figures">${figures}</div>`;
}

/** The inspection of any kind that is due first. */
function renderNextInspection(overview: CraftOverview, today: CalendarDate): HtmlContent {
  const datedInspections = listInspections(overview).filter(
    inspection => inspection.state !== 'NO_RECORD',
  );
  const { kind, state, dueAt } =
    minBy(datedInspections, inspection => inspection.daysUntilDue) ?? overview.routineInspection;
  const label = `${getKindLabel(kind, [overview.craft])}, ${formatCompactDate(dueAt, today)}`;
  return state === 'UPCOMING'
    ? label
    : renderStatus(state === 'OVERDUE' ? 'alert' : 'clock', label);
}

function renderDefectCounts({ overview }: CraftSection): HtmlContent {
  const count = overview.criticalDefectCount;
  return [
    overview.activeDefectCount,
    count > 0 && safeHtml`, <b class="danger">${t('pdf.criticalCount', { count })}</b>`,
  ];
}

function describeGear({ overview: { gearCounts }, gearCells }: CraftSection): string {
  if (gearCells.length === 0) {
    return t('pdf.noRecord');
  }
  const countKeys = [
    'expiredCount',
    'dueCount',
    'shortCount',
    'notCountedCount',
    'dateMissingCount',
  ] as const;
  const problems = countKeys
    .filter(key => gearCounts[key] > 0)
    .map(key => t(`pdf.gearCounts.${key}`, { count: gearCounts[key] }));
  return problems.join(', ') || t('pdf.gearComplete');
}

export function renderCraftTable({ sections, localDay }: ReportContext): Html {
  const { today } = localDay;
  return renderTable(
    t('pdf.columns.craft'),
    [
      {
        title: t('pdf.columns.craft'),
        renderCell: ({ overview: { craft } }) =>
          joinContent([safeHtml`<b>${craft.name}</b>`, describeSide(craft)], ' '),
      },
      {
        title: t('pdf.columns.lastInspection'),
        layout: 'nowrap',
        renderCell: ({ overview: { routineInspection } }) =>
          routineInspection.lastInspectedAt
            ? formatCompactDate(routineInspection.lastInspectedAt, today)
            : t('pdf.noRecord'),
      },
      {
        title: t('pdf.columns.nextInspection'),
        layout: 'nowrap',
        renderCell: ({ overview }) => renderNextInspection(overview, today),
      },
      { title: t('pdf.columns.activeDefects'), layout: 'nowrap', renderCell: renderDefectCounts },
      {
        title: t('pdf.columns.oldest'),
        layout: 'nowrap',
        renderCell: ({ activeDefects }) =>
          activeDefects?.[0]
            ? t('common.dayCount', { count: getDefectAgeDays(activeDefects[0].defect, localDay) })
            : null,
      },
      { title: t('pdf.columns.gear'), renderCell: describeGear },
      {
        title: t('pdf.columns.gearCounted'),
        renderCell: ({ gearCells }) => describeCountDates(gearCells, localDay.timeZone),
      },
    ],
    sections,
  );
}
