import { uniq } from 'es-toolkit';
import type { ReminderDay } from '../../domain/reminders/planReminders';
import type { ReminderTarget } from '../../domain/reminders/reminderTargets';
import { formatDate } from '../../domain/time/dates';
import { formatList, summarizeCraftLabels } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import type { CalendarDate } from '../../types/entities';
import { groupBy } from '../../utils/collections';

const MAX_NAME_COUNT = 3;

/** The most urgent first. */
const TIMINGS = ['PAST', 'TODAY', 'AHEAD'] as const;
type Timing = (typeof TIMINGS)[number];

export interface NotificationText {
  title: string;
  body: string;
}

function getTiming({ dueAt }: ReminderTarget, date: CalendarDate): Timing {
  if (date === dueAt) {
    return 'TODAY';
  }
  return date > dueAt ? 'PAST' : 'AHEAD';
}

function formatNames(targets: readonly ReminderTarget[]): string {
  const names = uniq(targets.map(target => target.name));
  const otherCount = names.length - MAX_NAME_COUNT;
  return formatList(
    otherCount > 0
      ? [...names.slice(0, MAX_NAME_COUNT), t('reminders.otherCount', { count: otherCount })]
      : names,
  );
}

/** The title names the craft, and the body what is due on them. */
export function getNotificationText({ date, targets }: ReminderDay): NotificationText {
  const title = summarizeCraftLabels(uniq(targets.map(target => target.craftLabel)));
  if (targets.length === 1) {
    const [{ kind, name, dueAt }] = targets;
    return {
      title,
      body: t(`reminders.single.${kind}.${getTiming(targets[0], date)}`, {
        name,
        date: formatDate(dueAt),
      }),
    };
  }
  const sentences = TIMINGS.flatMap(timing => {
    const timedTargets = targets.filter(target => getTiming(target, date) === timing);
    return Array.from(
      groupBy(timedTargets, target => target.kind),
      ([kind, group]) => t(`reminders.several.${kind}.${timing}`, { names: formatNames(group) }),
    );
  });
  return { title, body: sentences.join(' ') };
}
