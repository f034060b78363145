import type { DueInspection } from '../domain/inspections/dueInspections';
import type { InspectionKind } from '../types/entities';
import { t } from './i18n';

// Wording that the screens and the PDFs share.

export function describeInspectionKinds(kinds: readonly InspectionKind[]): string {
  return kinds.map(kind => t(`inspections.shortKinds.${kind}`)).join(', ');
}

/** Returns text such as "Launch overdue". */
export function describeScheduleState(
  kind: InspectionKind,
  state: Exclude<DueInspection['state'], 'UPCOMING'>,
): string {
  return t(`inspections.scheduleStates.${state}`, { kind: t(`inspections.shortKinds.${kind}`) });
}
