import { uniq } from 'es-toolkit';
import type { ReportModel } from '../../domain/reports/reportModel';
import type { Period } from '../../domain/reports/reportOptions';
import { formatDate } from '../../domain/time/dates';
import { getCraftLabels } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import type { Craft } from '../../types/entities';
import { getRequiredValue, listIds } from '../../utils/collections';
import { joinContent, type HtmlContent } from '../pdf/html';

/** What every part of a report renders from. */
export interface ReportContext extends ReportModel {
  craftList: Craft[];
  /** Returns the craft's name, with its side if another craft of the vessel has the same name. */
  getCraftLabel(craftId: string): string;
}

export function createReportContext(model: ReportModel): ReportContext {
  const craftLabels = getCraftLabels(model.vesselCraft);
  return {
    ...model,
    craftList: model.sections.map(({ overview }) => overview.craft),
    getCraftLabel: craftId => getRequiredValue(craftLabels, craftId),
  };
}

/** Names the craft that share a row, in the report's order, or says that all of them do. */
export function renderCraftGroup(craftIds: readonly string[], context: ReportContext): HtmlContent {
  const count = uniq(craftIds).length;
  if (count > 2 && count === context.vesselCraft.length) {
    return t('pdf.allCraft', { count });
  }
  const orderedIds = listIds(context.craftList).filter(craftId => craftIds.includes(craftId));
  return joinContent(orderedIds.map(context.getCraftLabel), ', ');
}

export function describePeriod({ startDate, endDate }: Period): string {
  if (startDate === null) {
    return t('pdf.openPeriod', { endDate: formatDate(endDate) });
  }
  return startDate === endDate
    ? formatDate(endDate)
    : t('pdf.dateRange', { startDate: formatDate(startDate), endDate: formatDate(endDate) });
}
