import { getDefectAgeDays } from '../../domain/defects/defectAge';
import type { GearCell } from '../../domain/gear/gearMatrix';
import { listFindings, type Finding, type FindingKind } from '../../domain/reports/findings';
import type { ReportDefect } from '../../domain/reports/reportModel';
import { formatCompactDate, formatDate } from '../../domain/time/dates';
import { toLocalDate, type LocalDay } from '../../domain/time/localTime';
import { getUpdateLabel } from '../../i18n/defectText';
import { formatQuantity } from '../../i18n/gearText';
import { t } from '../../i18n/i18n';
import { getKindTitle } from '../../i18n/inspectionText';
import { groupBy } from '../../utils/collections';
import { renderEmptyTable, renderStatus, renderTable, type StatusMark } from '../pdf/blocks';
import { isolateText, joinContent, safeHtml, type Html } from '../pdf/html';
import { describeWorkOrder } from './renderDefect';
import { renderCraftGroup, type ReportContext } from './reportContext';

const FINDING_MARKS: Record<FindingKind, StatusMark> = {
  CRITICAL: 'alert',
  LATE: 'alert',
  OVERDUE: 'alert',
  EXPIRED: 'alert',
  SHORT: 'arrow',
  DUE: 'clock',
};

interface FindingText {
  subject: string;
  details: (string | null | false)[];
}

function describeDefect({ defect, updates }: ReportDefect, localDay: LocalDay): FindingText {
  const { today } = localDay;
  const lastAction = updates
    .filter(({ kind }) => kind === 'SPARE_ORDERED' || kind === 'TEMPORARY_REPAIR')
    .at(-1);
  return {
    subject: defect.title,
    details: [
      t('common.dayCount', { count: getDefectAgeDays(defect, localDay) }),
      defect.dueAt && t('pdf.fixBy', { date: formatCompactDate(defect.dueAt, today) }),
      describeWorkOrder(defect),
      lastAction
        ? `${getUpdateLabel(lastAction)} ${formatCompactDate(lastAction.writtenAt, today)}`
        : null,
    ],
  };
}

function describeShortage({ entry, status }: GearCell, { today, timeZone }: LocalDay): FindingText {
  const date = entry.countedAt && formatCompactDate(toLocalDate(entry.countedAt, timeZone), today);
  return {
    subject: t('pdf.findings.shortage', {
      name: isolateText(entry.name),
      quantity: isolateText(formatQuantity(status.shortQty, entry.unit)),
    }),
    details: [date && t('pdf.findings.counted', { date })],
  };
}

function describeExpiry({ entry, status }: GearCell): FindingText {
  const isExpired = status.level === 'EXPIRED';
  const share = t('pdf.findings.share', {
    name: isolateText(entry.name),
    quantity: isExpired ? status.expiredQty : status.dueQty,
    totalQty: entry.quantity,
  });
  return {
    subject: status.isCounted ? share : entry.name,
    details: [
      status.expiresAt && formatDate(status.expiresAt),
      isExpired && status.inDateQty > 0 && t('pdf.findings.inDate', { count: status.inDateQty }),
    ],
  };
}

function describeFinding(finding: Finding, localDay: LocalDay): FindingText {
  switch (finding.kind) {
    case 'CRITICAL':
    case 'LATE':
      return describeDefect(finding.reportDefect, localDay);
    case 'OVERDUE': {
      const { kind, dueAt, lastInspectedAt } = finding.inspection;
      return {
        subject: getKindTitle(kind, [finding.craft]),
        details: [
          t('pdf.findings.due', { date: formatCompactDate(dueAt, localDay.today) }),
          lastInspectedAt && t('pdf.findings.last', { date: formatDate(lastInspectedAt) }),
        ],
      };
    }
    case 'SHORT':
      return describeShortage(finding.cell, localDay);
    case 'EXPIRED':
    case 'DUE':
      return describeExpiry(finding.cell);
  }
}

/** Findings that read the same on several craft share a row. */
export function renderNeedsAction(context: ReportContext): Html {
  const findings = listFindings(context).map(finding => ({
    kind: finding.kind,
    craftId: finding.craft.id,
    ...describeFinding(finding, context.localDay),
  }));
  if (findings.length === 0) {
    return renderEmptyTable(t('pdf.needsAction'), t('pdf.nothingNeedsAction'));
  }
  const groups = groupBy(findings, ({ kind, subject, details }) =>
    JSON.stringify([kind, subject, details]),
  );
  return renderTable(
    t('pdf.needsAction'),
    [
      {
        title: '',
        layout: 'nowrap',
        renderCell: ([{ kind }]) =>
          renderStatus(FINDING_MARKS[kind], t(`pdf.findings.kinds.${kind}`)),
      },
      {
        title: '',
        renderCell: group =>
          safeHtml`<b>${renderCraftGroup(
            group.map(({ craftId }) => craftId),
            context,
          )}</b>`,
      },
      { title: '', layout: 'prose', renderCell: ([{ subject }]) => subject },
      {
        title: '',
        layout: 'prose',
        renderCell: ([{ details }]) =>
          safeHtml`<span class="secondary">${joinContent(details)}</span>`,
      },
    ],
    Array.from(groups.values()),
  );
}
