import { lowerFirst } from 'es-toolkit';
import type { VesselRound } from '../../domain/rounds/round';
import type { Finding, RoundSummary } from '../../domain/rounds/roundSummary';
import { collapseWhitespace } from '../../domain/text/names';
import { formatDate } from '../../domain/time/dates';
import { formatList, getCraftLabels } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getKindTitle } from '../../i18n/inspectionText';
import { getRequiredValue, groupBy } from '../../utils/collections';

type GetCraftLabel = (craftId: string) => string;

/** Returns text such as "FRC 1 and LB1, 3 and 5", which is shorter to copy by hand. */
function formatCraftLabels(labels: readonly string[]): string {
  const labelsByPrefix = groupBy(labels, label => label.replace(/\d+$/, ''));
  return formatList(
    Array.from(labelsByPrefix, ([prefix, [firstLabel, ...otherLabels]]) =>
      formatList([firstLabel, ...otherLabels.map(label => label.slice(prefix.length) || label)]),
    ),
  );
}

/** Makes a user's text fit inside a sentence. */
function toClause(text: string): string {
  return collapseWhitespace(text).replace(/\.+$/, '');
}

function describeInspection(
  { round, craftList }: VesselRound,
  { inspectedCraftIds }: RoundSummary,
  getLabel: GetCraftLabel,
): string {
  const roundCraft = craftList.filter(({ id }) => round.boats.some(boat => boat.craftId === id));
  const [firstTitle, ...otherTitles] = round.inspectionKinds.map(kind =>
    getKindTitle(kind, roundCraft),
  );
  const kinds = formatList([firstTitle, ...otherTitles.map(lowerFirst)]);
  if (inspectedCraftIds.length === 0) {
    return t('inspections.round.logbook.noInspection', { kinds });
  }
  const { inspectorName } = round;
  const craft = formatCraftLabels(inspectedCraftIds.map(getLabel));
  return t(
    inspectorName
      ? 'inspections.round.logbook.inspectionBy'
      : 'inspections.round.logbook.inspection',
    { kinds, craft, inspectorName: toClause(inspectorName) },
  );
}

function describeFault(fault: Finding, getLabel: GetCraftLabel): string {
  const values = { craft: getLabel(fault.craftId), text: toClause(fault.text) };
  if (fault.kind === 'OPEN_FAULT') {
    return t('inspections.round.logbook.openFault', values);
  }
  return t(
    fault.isCompleted
      ? 'inspections.round.logbook.completedFault'
      : 'inspections.round.logbook.fault',
    values,
  );
}

/** Says "No faults found" only if the inspected craft have no active defect at all. */
function describeFaults(
  { inspectedCraftIds, findings, otherDefectCount: count }: RoundSummary,
  getLabel: GetCraftLabel,
): string[] {
  const faults = findings
    .filter(({ kind }) => kind === 'NEW_FAULT' || kind === 'OPEN_FAULT')
    .map(fault => describeFault(fault, getLabel));
  if (faults.length > 0) {
    const faultSentence = t('inspections.round.logbook.faults', { faults: faults.join('; ') });
    return count > 0
      ? [faultSentence, t('inspections.round.logbook.furtherDefects', { count })]
      : [faultSentence];
  }
  if (count > 0) {
    return [
      t('inspections.round.logbook.noNewFaults'),
      t('inspections.round.logbook.otherDefects', { count }),
    ];
  }
  return inspectedCraftIds.length > 0 ? [t('inspections.round.logbook.noFaults')] : [];
}

/** Returns one sentence for each reason. */
function describeUninspectedCraft({ findings }: RoundSummary, getLabel: GetCraftLabel): string[] {
  const findingsByReason = groupBy(
    findings.filter(({ kind }) => kind === 'NOT_DONE' || kind === 'SKIPPED'),
    finding => toClause(finding.text),
  );
  return Array.from(findingsByReason, ([reason, group]) =>
    t(
      reason
        ? 'inspections.round.logbook.notInspectedBecause'
        : 'inspections.round.logbook.notInspected',
      {
        craft: formatCraftLabels(group.map(({ craftId }) => getLabel(craftId))),
        reason,
      },
    ),
  );
}

export function buildLogbookText(vesselRound: VesselRound, summary: RoundSummary): string {
  const craftLabels = getCraftLabels(vesselRound.craftList);
  const getLabel: GetCraftLabel = craftId => getRequiredValue(craftLabels, craftId);
  const sentences = [
    formatDate(vesselRound.round.inspectedAt),
    describeInspection(vesselRound, summary, getLabel),
    ...describeFaults(summary, getLabel),
    ...describeUninspectedCraft(summary, getLabel),
  ];
  return sentences.map(sentence => `${sentence}.`).join(' ');
}
