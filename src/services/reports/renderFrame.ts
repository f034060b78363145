import type { WorkList } from '../../domain/reports/reportOptions';
import {
  buildSignaturePath,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_VIEW_BOX,
  type Signer,
} from '../../domain/reports/signatures';
import { formatDate } from '../../domain/time/dates';
import { describeDefectFilter } from '../../i18n/defectText';
import { t } from '../../i18n/i18n';
import type { Craft, Department } from '../../types/entities';
import { renderHeader } from '../pdf/blocks';
import { isolateText, joinContent, safeHtml, type Html, type HtmlContent } from '../pdf/html';
import { describePeriod, type ReportContext } from './reportContext';

// The header and the signatures, which every kind of report has.

const MAX_SUBTITLE_CRAFT_COUNT = 6;

/** Returns text such as "Completed, Engine, Critical", or '' for all active defects. */
export function describeWorkList(
  { status, filter }: WorkList,
  departments: readonly Department[],
): string {
  const criteria = describeDefectFilter(
    { ...filter, searchText: isolateText(filter.searchText.trim()) },
    departments.map(department => ({ ...department, name: isolateText(department.name) })),
  );
  return [status === 'COMPLETED' && t('pdf.completed'), criteria].filter(Boolean).join(', ');
}

/** Returns null if the name already says it, as "LB1 Port" does. */
export function describeSide({ name, side }: Craft): string | null {
  const label = t(`craft.sides.${side}`);
  return name.split(' ').includes(label) ? null : label;
}

function renderCraftNames(craftList: readonly Craft[]): HtmlContent {
  if (craftList.length > MAX_SUBTITLE_CRAFT_COUNT) {
    return t('common.craftCount', { count: craftList.length });
  }
  return joinContent(
    craftList.map(craft => joinContent([craft.name, describeSide(craft)], ' ')),
    ', ',
  );
}

function describeInspector(name: string): string {
  return name ? t('pdf.inspector', { name: isolateText(name) }) : '';
}

export function renderReportHeader(context: ReportContext): Html {
  const { kind, request, localDay, craftList, departments } = context;
  return renderHeader(
    t(`pdf.titles.${kind}`),
    joinContent([craftList[0].vesselName, renderCraftNames(craftList)]),
    [
      formatDate(localDay.today),
      describeInspector(request.inspectorName),
      request.workList
        ? describeWorkList(request.workList, departments)
        : t('pdf.period', { period: describePeriod(request.period) }),
    ],
  );
}

export function renderSignatures({ request, localDay }: ReportContext): Html {
  function renderSignature(signer: Signer, label: string): Html {
    const signature = request.signatures[signer];
    return safeHtml`<td><svg viewBox="${SIGNATURE_VIEW_BOX}" fill="none" stroke="currentColor"
      stroke-width="${SIGNATURE_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">
      ${signature ? safeHtml`<path d="${buildSignaturePath(signature)}"/>` : null}</svg>
      <p>${joinContent([label, signature ? formatDate(localDay.today) : null])}</p></td>`;
  }

  const inspector = describeInspector(request.inspectorName) || t('inspections.inspector');
  return safeHtml`<div class="signatures unbroken"><table><tr>
    ${renderSignature('INSPECTOR', inspector)}<td style="width: 6%"></td>
    ${renderSignature('MASTER', t('pdf.master'))}
  </tr></table></div>`;
}
