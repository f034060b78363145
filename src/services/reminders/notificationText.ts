import type { ReminderDay, ReminderTarget } from '../../domain/reminders/planReminders';
import { formatDate } from '../../domain/time/dates';
import { formatList, summarizeCraftLabels } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import type { CalendarDate } from '../../types/entities';
import { groupBy } from '../../utils/collections';

type Topic =
  'inspectionDue' | 'inspectionOverdue' | 'gearExpiring' | 'gearExpiringToday' | 'gearExpired';

export interface NotificationText {
  title: string;
  body: string;
}

function getTopic({ kind, dueAt }: ReminderTarget, date: CalendarDate): Topic {
  if (kind === 'INSPECTION') {
    return date > dueAt ? 'inspectionOverdue' : 'inspectionDue';
  }
  if (date === dueAt) {
    return 'gearExpiringToday';
  }
  return date > dueAt ? 'gearExpired' : 'gearExpiring';
}

function describeTarget(target: ReminderTarget, date: CalendarDate): string {
  const subject =
    target.kind === 'INSPECTION'
      ? t(`inspections.kinds.${target.inspectionKind}`)
      : target.itemName;
  return t(`reminders.single.${getTopic(target, date)}`, {
    subject,
    date: formatDate(target.dueAt),
  });
}

/** Names the craft and the item or inspection of a single reminder, and counts several. */
export function getNotificationText({ date, targets }: ReminderDay): NotificationText {
  const craftLabels = Array.from(new Set(targets.map(target => target.craftLabel)));
  const title = summarizeCraftLabels(craftLabels);
  if (targets.length === 1) {
    return { title, body: describeTarget(targets[0], date) };
  }
  const targetsByTopic = groupBy(targets, target => getTopic(target, date));
  const counts = Array.from(targetsByTopic, ([topic, group]) =>
    t(`reminders.counts.${topic}`, { count: group.length }),
  );
  return { title, body: formatList(counts) };
}
